import type { Person } from '@qaris/contract';
import type { ReactNode } from 'react';
import { cityName, factLine, formatMoment, useT } from '@/shared/i18n';
import { Avatar, Column, Row, Text } from '@/shared/ui';

interface Props {
  person: Person;
  /** Stands under the name, in place of the city and the join date. */
  detail?: string;
  children?: ReactNode;
}

export function PersonLine({ person, detail, children }: Props): ReactNode {
  const t = useT();
  const joined = t('listing.memberSince', { date: formatMoment(person.createdAt, 'MMMM yyyy') });
  return (
    <Row gap="md">
      <Avatar person={person} />
      <Column fills>
        <Text weight="semibold" isQuoted numberOfLines={2}>
          {person.displayName}
        </Text>
        <Text size="caption" ink="textFaint">
          {detail ?? factLine(person.city && cityName(person.city), joined)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
