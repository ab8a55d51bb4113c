import type { Identity } from '@qaris/contract';
import { useState, type ReactNode } from 'react';
import { MemberContext, startSession, useMe, useUserId } from '@/entities/session';
import { api } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { currentLanguage, LANGUAGE_NAMES, otherLanguage, setLanguage, useT } from '@/shared/i18n';
import { Awaiting, BrandMark, Button, Choices, Headline, Screen } from '@/shared/ui';
import { FirstProfileStep } from './FirstProfileStep';
import { ProveAddress } from './ProveAddress';

/** Shows its children to a member, and to anyone else the steps that make them one. */
export function MembersOnly({ children }: { children: ReactNode }): ReactNode {
  const t = useT();
  const userId = useUserId();
  const me = useMe();
  if (me.data?.isProfileComplete) return <MemberContext value={me.data}>{children}</MemberContext>;

  const language = (
    <Button
      look="link"
      icon="language"
      label={LANGUAGE_NAMES[otherLanguage()]}
      onPress={() => setLanguage(otherLanguage())}
    />
  );
  return (
    <Screen title={t('signIn.title')} tools={language}>
      {!userId ? <SignInSteps /> : me.data ? <FirstProfileStep /> : <Awaiting query={me} />}
    </Screen>
  );
}

function SignInSteps(): ReactNode {
  const t = useT();
  const device = useDevice();
  const [kind, setKind] = useState<Identity['kind']>('phone');
  const language = currentLanguage();
  return (
    <ProveAddress
      key={kind}
      kind={kind}
      request={({ address }) => api.requestCode({ body: { [kind]: address, language } })}
      verify={async ({ address }, code) =>
        startSession(device, await api.verifyCode({ body: { [kind]: address, code, language } }))
      }
    >
      <BrandMark size={64} />
      <Headline title={t('signIn.headline')} hint={t('signIn.intro')} />
      <Choices
        label={t('signIn.title')}
        options={['phone', 'email']}
        nameOf={(option) => t(option === 'phone' ? 'signIn.byPhone' : 'signIn.byEmail')}
        value={kind}
        onChange={setKind}
      />
    </ProveAddress>
  );
}
