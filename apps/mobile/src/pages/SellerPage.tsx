import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PersonLine, usePerson } from '@/entities/person';
import { useUserId } from '@/entities/session';
import { BlockAction } from '@/features/block';
import { FollowButton } from '@/features/follow';
import { ReportAction } from '@/features/report';
import { useT } from '@/shared/i18n';
import { goHome } from '@/shared/lib/navigation';
import { Awaiting, Card, Column, MoreMenu, Screen, Text } from '@/shared/ui';
import { ListingList } from '@/widgets/ListingList';

export function SellerPage(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isMe = useUserId() === id;
  const query = usePerson(id);
  const seller = query.data;
  if (!seller)
    return (
      <Screen title={t('listing.seller')}>
        <Awaiting query={query} />
      </Screen>
    );

  const header = (
    <Column gap="lg">
      <Card>
        <PersonLine person={seller}>
          <FollowButton sellerId={id} />
        </PersonLine>
      </Card>
      <Text role="heading" size="heading">
        {t('saved.sellerListings')}
      </Text>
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
      <ListingList
        filters={{ sellerId: id }}
        header={header}
        empty={{ icon: 'pricetags-outline', title: t('saved.sellerEmpty') }}
      />
    </Screen>
  );
}
