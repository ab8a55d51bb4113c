import { REQUEST_KINDS, REQUEST_TYPES } from '@qaris/market';
import type { ReactNode } from 'react';
import { PinPicker } from '@/entities/place';
import { useMember } from '@/entities/session';
import { nameOf, useT } from '@/shared/i18n';
import { Awaiting, Body, Section, Toggle } from '@/shared/ui';
import { useProvider } from '../api/provider';
import { DutySwitch } from './DutySwitch';

export function ProviderSettings(): ReactNode {
  const t = useT();
  const me = useMember();
  const { query, settings: provider, change } = useProvider();
  if (!provider) return <Awaiting query={query} />;

  const { kinds, listedKinds } = provider;
  return (
    <Body>
      <DutySwitch />
      <Section title={t('provider.kinds')}>
        {REQUEST_TYPES.map((type) => {
          const isListed = listedKinds.includes(type);
          return (
            <Toggle
              key={type}
              label={nameOf(REQUEST_KINDS[type])}
              hint={t(isListed ? 'provider.fromListings' : `provider.${type}Hint`)}
              isOn={isListed || kinds.includes(type)}
              isDisabled={isListed}
              onChange={(isOn) =>
                change({ kinds: isOn ? [...kinds, type] : kinds.filter((kind) => kind !== type) })
              }
            />
          );
        })}
      </Section>
      <Section title={t('provider.basePoint')} hint={t('provider.basePointHint')}>
        <PinPicker
          pin={provider.basePoint}
          city={me.city}
          onChange={(basePoint) => change({ basePoint })}
        />
      </Section>
      {provider.isSmsOffered && (
        <Toggle
          label={t('provider.sms')}
          hint={t(me.phone ? 'provider.smsHint' : 'provider.smsNeedsPhone')}
          isDisabled={!me.phone}
          isOn={provider.wantsSms}
          onChange={(wantsSms) => change({ wantsSms })}
        />
      )}
    </Body>
  );
}
