import type { Person } from '@qaris/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, Row, Touchable } from '@/shared/ui';
import { PersonLine } from './PersonLine';

/** A card that opens someone's page, with a button beside their name. */
export function PersonCard({
  person,
  children,
}: {
  person: Person;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card>
      <Row>
        <Touchable
          role="link"
          onPress={() => router.push(`/seller/${person.id}`)}
          style={{ flex: 1 }}
        >
          <PersonLine person={person} />
        </Touchable>
        {children}
      </Row>
    </Card>
  );
}
