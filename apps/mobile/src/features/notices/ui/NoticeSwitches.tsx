import { NOTIFICATION_TYPES, type NotificationType } from '@qaris/contract';
import type { ReactNode } from 'react';
import { api, useServerSettings } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { Awaiting, Body, Column, Toggle } from '@/shared/ui';

export function NoticeSwitches(): ReactNode {
  const t = useT();
  const { query, settings, change } = useServerSettings(
    'muted',
    () => api.getMuted(),
    (body: { types: NotificationType[] }) => api.setMuted({ body }),
  );
  if (!settings) return <Awaiting query={query} />;

  const muted = settings.types;
  return (
    <Body>
      <Column gap="sm">
        {NOTIFICATION_TYPES.map((type) => (
          <Toggle
            key={type}
            label={t(`noticeKind.${type}`)}
            isOn={!muted.includes(type)}
            onChange={(isOn) =>
              change({ types: isOn ? muted.filter((other) => other !== type) : [...muted, type] })
            }
          />
        ))}
      </Column>
    </Body>
  );
}
