import type { Listing } from '@qaris/contract';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { Chip, ChipRow, Field } from '@/shared/ui';
import { DealSheet } from './DealSheet';

export function CloseDealSheet({
  listing,
  ...events
}: {
  listing: Listing;
  onSaved: () => void;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  const { id, dealKind, priceSar } = listing;
  const [buyerId, setBuyerId] = useState<string | null>(null);
  const enquirers =
    useQuery({
      queryKey: ['listing', id, 'enquirers'],
      queryFn: () => api.listEnquirers({ id, query: { limit: 50 } }),
    }).data?.items ?? [];
  return (
    <DealSheet
      title={t(`markClosed.${dealKind}`)}
      listing={listing}
      initialAmount={priceSar}
      save={(amount) => api.closeListing({ id, body: { ...amount, buyerId } })}
      {...events}
    >
      {enquirers.length > 0 && (
        <Field label={t('rating.buyer')} hint={t('rating.buyerHint')} isOptional>
          <ChipRow>
            {enquirers.map((person) => (
              <Chip
                key={person.id}
                role="radio"
                label={person.displayName}
                isChosen={person.id === buyerId}
                onPress={() => setBuyerId(person.id === buyerId ? null : person.id)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
    </DealSheet>
  );
}
