import type { User } from '@qaris/contract';
import { localMobile, TERMS_OF_USE } from '@qaris/market';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PersonLine } from '@/entities/person';
import { useMe, useUserId } from '@/entities/session';
import { SignOutButton } from '@/features/sign-in';
import { useDevice } from '@/shared/device';
import {
  cityName,
  factLine,
  LANGUAGE_NAMES,
  leftToRight,
  otherLanguage,
  setLanguage,
  useT,
} from '@/shared/i18n';
import {
  Awaiting,
  Body,
  BrandMark,
  Button,
  Card,
  Headline,
  Menu,
  MenuRow,
  PolicySheet,
  Screen,
  Text,
} from '@/shared/ui';

export function AccountPage(): ReactNode {
  const t = useT();
  const { version } = useDevice();
  const userId = useUserId();
  const me = useMe();
  const member = me.data?.isProfileComplete ? me.data : undefined;
  const [isReadingTerms, setIsReadingTerms] = useState(false);
  return (
    <Screen isTab title={t('tabs.account')}>
      <Body>
        {member ? (
          <ProfileCard me={member} />
        ) : userId && !me.data ? (
          <Awaiting query={me} />
        ) : (
          <Welcome />
        )}
        {member && (
          <Menu title={t('account.activity')}>
            <MenuRow
              icon="pricetags-outline"
              label={t('myListings.title')}
              onPress={() => router.push('/my-listings')}
            />
            <MenuRow
              icon="heart-outline"
              label={t('saved.title')}
              onPress={() => router.push('/saved')}
            />
            <MenuRow
              icon="flash-outline"
              label={t('provider.title')}
              onPress={() => router.push('/provider')}
            />
          </Menu>
        )}
        <Menu title={t('account.settings')}>
          {member && (
            <MenuRow
              icon="call-outline"
              label={t('signIn.phone')}
              value={member.phone ? leftToRight(localMobile(member.phone)) : t('account.noPhone')}
              onPress={() => router.push('/phone')}
            />
          )}
          {member && (
            <MenuRow icon="ban" label={t('block.title')} onPress={() => router.push('/blocked')} />
          )}
          <MenuRow
            icon="language"
            label={t('account.language')}
            value={LANGUAGE_NAMES[otherLanguage()]}
            onPress={() => setLanguage(otherLanguage())}
          />
          <MenuRow
            icon="document-text-outline"
            label={t('account.terms')}
            onPress={() => setIsReadingTerms(true)}
          />
        </Menu>
        {userId && <SignOutButton />}
        <Text size="caption" ink="textFaint" isCentered>
          {t('account.version', { version })}
        </Text>
      </Body>
      {isReadingTerms && (
        <PolicySheet policy={TERMS_OF_USE} onClose={() => setIsReadingTerms(false)} />
      )}
    </Screen>
  );
}

function ProfileCard({ me }: { me: User }): ReactNode {
  const t = useT();
  return (
    <Card>
      <PersonLine person={me} detail={factLine(me.city && cityName(me.city), me.email)}>
        <Button
          isSmall
          look="outlined"
          label={t('common.edit')}
          onPress={() => router.push('/profile')}
        />
      </PersonLine>
    </Card>
  );
}

function Welcome(): ReactNode {
  const t = useT();
  return (
    <Card>
      <BrandMark size={48} />
      <Headline title={t('account.guestTitle')} hint={t('account.guestHint')} />
      <Button label={t('signIn.title')} onPress={() => router.push('/sign-in')} />
    </Card>
  );
}
