import { useState, type ReactNode } from 'react';
import { PersonCard } from '@/entities/person';
import { FollowButton, SaveButton, useFavorites, useFollows } from '@/features/follow';
import { useT } from '@/shared/i18n';
import { Card, Choices, IconDisc, PagedList, Row, Screen, Text } from '@/shared/ui';
import { SavableListing } from '@/widgets/SavableListing';

export function SavedPage(): ReactNode {
  const t = useT();
  const [tab, setTab] = useState<'favorites' | 'follows'>('favorites');
  const tabs = (
    <Choices
      label={t('saved.title')}
      options={['favorites', 'follows']}
      nameOf={(option) => t(`saved.${option}`)}
      value={tab}
      onChange={setTab}
    />
  );
  return (
    <Screen title={t('saved.title')} pinned={tabs}>
      {tab === 'favorites' ? <Favorites /> : <Follows />}
    </Screen>
  );
}

function Favorites(): ReactNode {
  const t = useT();
  return (
    <PagedList
      query={useFavorites()}
      renderItem={({ id, listing }) =>
        listing ? (
          <SavableListing listing={listing} />
        ) : (
          <Card>
            <Row gap="md">
              <IconDisc name="eye-off-outline" tone="neutral" />
              <Text ink="textSoft" style={{ flex: 1 }}>
                {t('listing.gone')}
              </Text>
              <SaveButton listingId={id} />
            </Row>
          </Card>
        )
      }
      empty={{
        icon: 'heart-outline',
        title: t('saved.favoritesEmpty'),
        hint: t('saved.favoritesHint'),
      }}
    />
  );
}

function Follows(): ReactNode {
  const t = useT();
  return (
    <PagedList
      query={useFollows()}
      renderItem={(person) => (
        <PersonCard person={person}>
          <FollowButton sellerId={person.id} />
        </PersonCard>
      )}
      empty={{
        icon: 'people-outline',
        title: t('saved.followsEmpty'),
        hint: t('saved.followsHint'),
      }}
    />
  );
}
