import type { ReactNode } from 'react';
import { PersonLine, useBlocked } from '@/entities/person';
import { UnblockButton } from '@/features/block';
import { useT } from '@/shared/i18n';
import { ActionRow, Card, PagedList, Screen } from '@/shared/ui';

export function BlockedPage(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('block.title')}>
      <PagedList
        query={useBlocked()}
        renderItem={(person) => (
          <Card>
            <ActionRow action={<UnblockButton userId={person.id} />}>
              <PersonLine person={person} />
            </ActionRow>
          </Card>
        )}
        empty={{ icon: 'ban', title: t('block.empty'), hint: t('block.emptyHint') }}
      />
    </Screen>
  );
}
