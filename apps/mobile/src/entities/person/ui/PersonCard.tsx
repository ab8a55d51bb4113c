import type { Person } from '@qaris/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionRow, Card, Touchable } from '@/shared/ui';
import { PersonLine } from './PersonLine';

/** A card that opens someone's page, with an optional button. */
export function PersonCard({
  person,
  children,
}: {
  person: Person;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card>
      <ActionRow action={children}>
        <Touchable role="link" onPress={() => router.push(`/seller/${person.id}`)}>
          <PersonLine person={person} />
        </Touchable>
      </ActionRow>
    </Card>
  );
}
