import type { User } from '@qaris/contract';
import { localMobile } from '@qaris/market';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PersonLine } from '@/entities/person';
import { useMe, useUserId } from '@/entities/session';
import { useDownloadData } from '@/features/delete-account';
import { SignOutButton } from '@/features/sign-in';
import {
  cityName,
  factLine,
  LANGUAGE_NAMES,
  leftToRight,
  otherLanguage,
  setLanguage,
  useT,
} from '@/shared/i18n';
import { openSite } from '@/shared/lib/site';
import {
  ActionRow,
  Awaiting,
  Body,
  BrandMark,
  Button,
  Card,
  Headline,
  Menu,
  MenuRow,
  Screen,
} from '@/shared/ui';
import { SuspensionNotice } from '@/widgets/SuspensionNotice';

export function AccountPage(): ReactNode {
  const t = useT();
  const userId = useUserId();
  const me = useMe();
  const member = me.data?.isProfileComplete ? me.data : undefined;
  const download = useDownloadData();
  return (
    <Screen isTab title={t('tabs.account')}>
      <Body>
        <SuspensionNotice />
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
              icon="search"
              label={t('savedSearch.title')}
              onPress={() => router.push('/saved-searches')}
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
          {member && (
            <MenuRow
              icon="notifications-outline"
              label={t('notices.settings')}
              onPress={() => router.push('/notification-settings')}
            />
          )}
          <MenuRow
            icon="language"
            label={t('account.language')}
            value={LANGUAGE_NAMES[otherLanguage()]}
            onPress={() => setLanguage(otherLanguage())}
          />
          {userId && (
            <MenuRow
              kind="acts"
              icon="download-outline"
              label={t('leaving.download')}
              onPress={download.mutate}
            />
          )}
          {userId && (
            <MenuRow
              icon="trash-outline"
              label={t('leaving.title')}
              onPress={() => router.push('/delete-account')}
            />
          )}
        </Menu>
        <Menu title={t('about.help')}>
          <MenuRow
            icon="help-buoy-outline"
            label={t('about.support')}
            onPress={() => openSite('/support')}
          />
          <MenuRow
            icon="information-circle-outline"
            label={t('about.title')}
            onPress={() => router.push('/about')}
          />
        </Menu>
        {userId && <SignOutButton />}
      </Body>
    </Screen>
  );
}

function ProfileCard({ me }: { me: User }): ReactNode {
  const t = useT();
  const editButton = (
    <Button
      isSmall
      look="outlined"
      label={t('common.edit')}
      onPress={() => router.push('/profile')}
    />
  );
  return (
    <Card>
      <ActionRow action={editButton}>
        <PersonLine person={me} detail={factLine(me.city && cityName(me.city), me.email)} />
      </ActionRow>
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
