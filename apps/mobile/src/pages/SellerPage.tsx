import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { CallButton, PersonLine, usePerson } from '@/entities/person';
import { useUserId } from '@/entities/session';
import { BlockAction } from '@/features/block';
import { FollowButton } from '@/features/follow';
import { RateButton } from '@/features/rate';
import { ReportAction } from '@/features/report';
import { useT } from '@/shared/i18n';
import { goHome } from '@/shared/lib/navigation';
import { ActionRow, Awaiting, Card, Choices, Column, MoreMenu, Screen } from '@/shared/ui';
import { ListingList } from '@/widgets/ListingList';
import { RatingList } from '@/widgets/RatingList';

export function SellerPage(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isMe = useUserId() === id;
  const [tab, setTab] = useState<'listings' | 'ratings'>('listings');
  const query = usePerson(id);
  const seller = query.data;
  if (!seller)
    return (
      <Screen title={t('listing.seller')}>
        <Awaiting query={query} />
      </Screen>
    );

  const header = (
    <Column gap="sm">
      <Card>
        <ActionRow action={<FollowButton sellerId={id} />}>
          <PersonLine person={seller} />
        </ActionRow>
        <CallButton trader={seller} isSmall />
        <RateButton trader={seller} />
      </Card>
      <Choices
        label={t('listing.seller')}
        options={['listings', 'ratings']}
        nameOf={(option) => t(option === 'listings' ? 'saved.sellerListings' : 'rating.title')}
        value={tab}
        onChange={setTab}
      />
    </Column>
  );
  const tools = !isMe && (
    <MoreMenu>
      <ReportAction targetType="user" targetId={id} />
      <BlockAction person={seller} onDone={goHome} />
    </MoreMenu>
  );
  return (
    <Screen title={t('listing.seller')} tools={tools}>
      {tab === 'ratings' ? (
        <RatingList userId={id} header={header} />
      ) : (
        <ListingList
          filters={{ sellerId: id }}
          header={header}
          empty={{ icon: 'pricetags-outline', title: t('saved.sellerEmpty') }}
        />
      )}
    </Screen>
  );
}
