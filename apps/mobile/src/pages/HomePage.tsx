import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Bell } from '@/features/notices';
import { PostButton } from '@/features/post-listing';
import { useT } from '@/shared/i18n';
import { BrandMark, Chip, Row, Screen, Text } from '@/shared/ui';
import { ListingList } from '@/widgets/ListingList';
import { Shortcuts } from '@/widgets/Shortcuts';

export function HomePage(): ReactNode {
  const t = useT();
  const wordmark = (
    <Row>
      <BrandMark size={32} />
      <Text role="heading" size="title" allowFontScaling={false}>
        {t('common.appName')}
      </Text>
    </Row>
  );
  const tools = (
    <Row gap="xs">
      <Chip
        icon="location-outline"
        endIcon="chevron-down"
        label={t('city.all')}
        onPress={() => router.push('/search?start=city')}
      />
      <Bell />
    </Row>
  );
  return (
    <Screen isTab title={wordmark} tools={tools}>
      <ListingList
        filters={{}}
        header={<Shortcuts />}
        empty={{ icon: 'snow', title: t('home.empty'), hint: t('home.emptyHint') }}
      />
      <PostButton />
    </Screen>
  );
}
