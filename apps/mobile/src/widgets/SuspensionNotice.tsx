import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { suspensionText, useMe } from '@/entities/session';
import { api } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { openSite } from '@/shared/lib/site';
import { Notice } from '@/shared/ui';

export function SuspensionNotice(): ReactNode {
  const t = useT();
  const me = useMe().data;
  const isSuspended = me?.status === 'suspended';
  const contact = useQuery({
    queryKey: ['support-contact'],
    queryFn: () => api.getSupportContact(),
    enabled: isSuspended,
  }).data;
  if (!isSuspended) return null;

  const text = [suspensionText(me), contact && t('about.appeal', contact)].join('\n').trim();
  return (
    <Notice
      tone="danger"
      text={text}
      action={{ label: t('about.support'), onPress: () => openSite('/support') }}
    />
  );
}
