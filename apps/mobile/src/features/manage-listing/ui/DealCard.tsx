import type { Commission } from '@qaris/contract';
import { space } from '@qaris/tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ListingLink } from '@/entities/listing';
import { api, useIsOnline } from '@/shared/api';
import { exactSar, useT } from '@/shared/i18n';
import { Button, Card, Row, Text } from '@/shared/ui';
import { DealSheet } from './DealSheet';
import { RelistButton } from './RelistButton';

/** A closed deal: its listing, and what is owed or was paid on it. */
export function DealCard({ commission }: { commission: Commission }): ReactNode {
  const t = useT();
  const isOnline = useIsOnline();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { id, listing, status, amountSar, dealAmountSar } = commission;
  const isPaid = status === 'paid';

  const summary = (
    <Card
      tone={isPaid ? 'success' : 'brand'}
      style={[
        { padding: space.md, gap: 0, boxShadow: [] },
        listing && { margin: space.sm, marginTop: 0 },
      ]}
    >
      <Row>
        <Text size="small" weight="bold" style={{ flex: 1 }}>
          {t(isPaid ? 'deal.paid' : 'deal.due', { amount: exactSar(amountSar) })}
        </Text>
        <Button
          isSmall
          look={isPaid ? 'outlined' : 'main'}
          icon={isPaid ? 'receipt-outline' : 'card-outline'}
          label={t(isPaid ? 'payment.receipt' : 'payment.pay')}
          isDisabled={!isPaid && !isOnline}
          onPress={() => router.push(`/commission/${id}${isPaid ? '' : '?pay=now'}`)}
        />
      </Row>
      {!isPaid && !isOnline && (
        <Text size="caption" ink="warning">
          {t('payment.offline')}
        </Text>
      )}
      <Row wraps style={{ marginHorizontal: -space.sm }}>
        {(status === 'due' || status === 'failed') && (
          <Button look="link" label={t('deal.correct')} onPress={() => setIsCorrecting(true)} />
        )}
        {listing?.status === 'closed' && <RelistButton id={listing.id} />}
      </Row>
      {isCorrecting && (
        <DealSheet
          title={t('deal.correct')}
          initialAmount={dealAmountSar}
          save={(body) => api.correctCommission({ id, body })}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Card>
  );
  return listing ? <ListingLink listing={listing}>{summary}</ListingLink> : summary;
}
