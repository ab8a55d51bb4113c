import type { Person, Trader } from '@qaris/contract';
import type { ReactNode } from 'react';
import { cityName, factLine, formatMoment, useT } from '@/shared/i18n';
import { Avatar, Column, Icon, Row, Text } from '@/shared/ui';

interface Props {
  person: Person & Partial<Pick<Trader, 'rating'>>;
  /** Stands under the name, in place of the city and the join date. */
  detail?: string;
  children?: ReactNode;
}

export function PersonLine({ person, detail, children }: Props): ReactNode {
  const t = useT();
  const { rating } = person;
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
        {rating && (
          <Row
            gap="xs"
            accessible
            role="img"
            aria-label={t('rating.summary', { average: rating.average, raters: rating.count })}
          >
            <Icon name="star" size={14} ink="brand" />
            <Text size="small" weight="bold">
              {rating.average.toFixed(1)}
            </Text>
            <Text size="caption" ink="textFaint">
              ({rating.count})
            </Text>
          </Row>
        )}
      </Column>
      {children}
    </Row>
  );
}
