import { ATTRIBUTION_URL } from '@qaris/map';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useDevice } from '@/shared/device';
import { useT } from '@/shared/i18n';
import { openSite } from '@/shared/lib/site';
import { Body, BrandMark, Column, Menu, MenuRow, Screen, Section, Text } from '@/shared/ui';

const SOURCES = {
  OpenStreetMap: ATTRIBUTION_URL,
  'Open Database License': 'https://opendatacommons.org/licenses/odbl/1-0/',
  GeoNames: 'https://www.geonames.org',
  'CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/',
  'Who’s On First': 'https://whosonfirst.org/docs/licenses/',
};

export function AboutPage(): ReactNode {
  const t = useT();
  const { version } = useDevice();
  return (
    <Screen title={t('about.title')}>
      <Body>
        <Column align="center" gap="xs">
          <BrandMark size={64} />
          <Text size="title">{t('common.appName')}</Text>
          <Text size="small" ink="textFaint">
            {t('account.version', { version })}
          </Text>
        </Column>
        <Menu>
          <MenuRow
            icon="document-text-outline"
            label={t('account.terms')}
            onPress={() => openSite('/terms')}
          />
          <MenuRow
            icon="lock-closed-outline"
            label={t('about.privacy')}
            onPress={() => openSite('/privacy')}
          />
          <MenuRow
            icon="trash-outline"
            label={t('leaving.title')}
            onPress={() => openSite('/delete-account')}
          />
        </Menu>
        <Section
          title={t('about.credits')}
          hint={`${t('about.mapCredit')}\n${t('about.softwareCredit')}`}
        >
          <Menu>
            {Object.entries(SOURCES).map(([name, url]) => (
              <MenuRow
                key={name}
                icon="globe-outline"
                label={name}
                onPress={() => void openURL(url)}
              />
            ))}
          </Menu>
        </Section>
      </Body>
    </Screen>
  );
}
