import type { RequestResponse } from '@qaris/contract';
import type { ReactNode } from 'react';
import { sar, useT } from '@/shared/i18n';
import { Column, Pill, Row, Text } from '@/shared/ui';
import { durationText } from '../model/wording';

export function OfferTerms({
  offer: { priceSar, arrivalMinutes, note, isAccepted },
}: {
  offer: RequestResponse;
}): ReactNode {
  const t = useT();
  return (
    <Column gap="xs">
      <Row wraps spreads>
        <Text
          size={priceSar ? 'title' : 'body'}
          weight="bold"
          ink={priceSar ? 'brand' : 'textSoft'}
        >
          {priceSar ? sar(priceSar) : t('offer.noPrice')}
        </Text>
        <Row gap="xs">
          {arrivalMinutes !== null && (
            <Pill
              icon="time-outline"
              label={t('offer.arrivesIn', { duration: durationText(arrivalMinutes) })}
            />
          )}
          {isAccepted && <Pill tone="success" icon="checkmark" label={t('offer.accepted')} />}
        </Row>
      </Row>
      {note && (
        <Text size="small" ink="textSoft" isQuoted>
          {note}
        </Text>
      )}
    </Column>
  );
}
