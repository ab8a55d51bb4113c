import type { ReactNode } from 'react';
import { PersonLine, useBlocked } from '@/entities/person';
import { UnblockButton } from '@/features/block';
import { useT } from '@/shared/i18n';
import { Card, PagedList, Screen } from '@/shared/ui';

export function BlockedPage(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('block.title')}>
      <PagedList
        query={useBlocked()}
        renderItem={(person) => (
          <Card>
            <PersonLine person={person}>
              <UnblockButton userId={person.id} />
            </PersonLine>
          </Card>
        )}
        empty={{ icon: 'ban', title: t('block.empty'), hint: t('block.emptyHint') }}
      />
    </Screen>
  );
}
