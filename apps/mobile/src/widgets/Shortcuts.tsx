import { CATEGORIES, CATEGORY_IDS } from '@qaris/market';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CategoryCircle } from '@/entities/listing';
import { useInterest } from '@/features/follow';
import { QuickRequestButtons } from '@/features/post-request';
import { nameOf, useT } from '@/shared/i18n';
import { ChipRow, Column, Icon, Text, Touchable, useFieldBox } from '@/shared/ui';
import { SuspensionNotice } from './SuspensionNotice';

/** What stands above the home feed. */
export function Shortcuts(): ReactNode {
  const t = useT();
  const interest = useInterest();
  return (
    <Column gap="md">
      <SuspensionNotice />
      <Touchable
        aria-label={t('search.label')}
        onPress={() => router.push('/search?start=words')}
        style={useFieldBox(false)}
      >
        <Icon name="search" ink="textFaint" />
        <Text ink="textFaint" numberOfLines={1} style={{ flex: 1 }}>
          {t('search.placeholder')}
        </Text>
      </Touchable>
      <ChipRow scrolls>
        {interest && (
          <CategoryCircle
            isRinged
            id={interest}
            label={t('saved.interest')}
            spokenLabel={`${t('saved.interest')}: ${nameOf(CATEGORIES[interest])}`}
          />
        )}
        {CATEGORY_IDS.map((id) => (
          <CategoryCircle
            key={id}
            id={id}
            label={t(`categoryShort.${id}`)}
            spokenLabel={nameOf(CATEGORIES[id])}
          />
        ))}
      </ChipRow>
      <QuickRequestButtons />
      <Text role="heading" size="heading">
        {t('home.latest')}
      </Text>
    </Column>
  );
}
