import {
  CATEGORIES,
  ratePeriodsFor,
  TYPE_NAMES,
  type CategoryId,
  type DealKind,
} from '@qaris/market';
import type { ReactNode } from 'react';
import { FormChoice } from '@/shared/form';
import { nameOf, useT } from '@/shared/i18n';

// The choices that depend on a category, for posting and for filtering alike.

interface Props {
  categoryId: CategoryId;
  isClearable?: boolean;
}

export function TypeChoice({ categoryId }: Props): ReactNode {
  const t = useT();
  return (
    <FormChoice
      name="type"
      label={t('listing.type')}
      isClearable
      options={CATEGORIES[categoryId].types}
      nameOf={(type) => nameOf(TYPE_NAMES[type])}
    />
  );
}

export function DealKindChoice({ categoryId, isClearable }: Props): ReactNode {
  const t = useT();
  const { dealKinds } = CATEGORIES[categoryId];
  return (
    dealKinds.length > 1 && (
      <FormChoice
        name="dealKind"
        label={t('post.dealKind')}
        isClearable={isClearable}
        options={dealKinds}
        nameOf={(kind) => t(`dealKind.${kind}`)}
      />
    )
  );
}

export function PeriodChoice({
  categoryId,
  dealKind,
  isClearable,
}: Props & { dealKind: DealKind }): ReactNode {
  const t = useT();
  const periods = ratePeriodsFor(categoryId, dealKind);
  return (
    periods.length > 0 && (
      <FormChoice
        name="ratePeriod"
        label={t('post.ratePeriod')}
        isClearable={isClearable}
        options={periods}
        nameOf={(period) => t(`period.${period}`)}
      />
    )
  );
}
