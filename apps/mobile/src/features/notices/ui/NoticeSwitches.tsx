import type { NotificationType } from '@qaris/contract';
import type { ReactNode } from 'react';
import { api, useServerSettings } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { Awaiting, Body, Menu, Toggle } from '@/shared/ui';
import { getTypesInGroup, NOTIFICATION_GROUPS } from '../model/groups';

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
      {NOTIFICATION_GROUPS.map((group) => (
        <Menu key={group} title={t(`noticeGroup.${group}`)}>
          {getTypesInGroup(group).map((type) => (
            <Toggle
              key={type}
              isMenuRow
              label={t(`noticeKind.${type}`)}
              isOn={!muted.includes(type)}
              onChange={(isOn) =>
                change({ types: isOn ? muted.filter((other) => other !== type) : [...muted, type] })
              }
            />
          ))}
        </Menu>
      ))}
    </Body>
  );
}
