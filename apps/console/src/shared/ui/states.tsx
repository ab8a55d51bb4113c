import type { ToneName } from '@qaris/tokens';
import { CloudOff, LoaderCircle, RotateCw, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { isUnreachable } from '../api';
import { failureText, useT } from '../i18n';
import { cn } from '../lib/cn';
import { Button } from './Button';
import { TONES } from './tones';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: ToneName;
  title: string;
  hint: string;
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  tone = 'neutral',
  title,
  hint,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <div className="m-auto flex max-w-sm flex-col items-center px-6 py-12 text-center">
      <span className={cn('mb-4 rounded-pill p-4', TONES[tone])}>
        <Icon className="size-7" />
      </span>
      <p className="text-heading font-bold">{title}</p>
      <p className="mt-1 mb-4 text-text-soft">{hint}</p>
      {children}
    </div>
  );
}

export function LoadFailure({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => unknown;
}): ReactNode {
  const t = useT();
  return (
    <EmptyState
      icon={isUnreachable(error) ? CloudOff : TriangleAlert}
      tone="danger"
      title={t('common.loadFailed')}
      hint={failureText(error)}
    >
      <Button icon={RotateCw} onClick={() => onRetry()}>
        {t('common.retry')}
      </Button>
    </EmptyState>
  );
}

export function Spinner(): ReactNode {
  const t = useT();
  return (
    <div role="progressbar" aria-label={t('common.loading')}>
      <LoaderCircle className="size-8 animate-spin text-brand-ink" />
    </div>
  );
}

/** Grey blocks where the content will be. Each entry holds one block's size classes. */
export function Skeleton({ blocks }: { blocks: string[] }): ReactNode {
  const t = useT();
  return (
    <div
      role="progressbar"
      aria-label={t('common.loading')}
      className="space-y-3 p-4 motion-safe:animate-pulse"
    >
      {blocks.map((size, index) => (
        <div key={index} className={cn('rounded-tile bg-neutral-tint', size)} />
      ))}
    </div>
  );
}
