import type { Instant } from '@qaris/market';
import type { ReactNode } from 'react';
import { formatMoment } from '@/shared/i18n';
import { UserText } from '@/shared/ui';

export function PaneSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <section aria-label={title} className="space-y-3 p-4">
      <h3 className="text-caption font-semibold text-text-faint">{title}</h3>
      {children}
    </section>
  );
}

export function Byline({ name, at }: { name: string; at: Instant }): ReactNode {
  return (
    <p className="flex min-w-0 gap-1 text-caption whitespace-nowrap text-text-soft">
      <UserText isOneLine>{name}</UserText> · <time dateTime={at}>{formatMoment(at)}</time>
    </p>
  );
}
