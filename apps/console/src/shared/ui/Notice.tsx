import type { ToneName } from '@qaris/tokens';
import { CircleAlert, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { failureText } from '../i18n';
import { cn } from '../lib/cn';
import { TONES } from './tones';

interface Props extends ComponentProps<'div'> {
  tone: ToneName;
  icon?: LucideIcon;
}

export function Notice({
  tone,
  icon: Icon = CircleAlert,
  className,
  children,
  ...props
}: Props): ReactNode {
  return (
    <div
      className={cn('flex gap-2 rounded-control border px-3 py-2', TONES[tone], className)}
      {...props}
    >
      <Icon className="mt-0.5" />
      <div className="min-w-0">{children}</div>
    </div>
  );
}

export function FailureNotice({ error }: { error: Error }): ReactNode {
  return (
    <Notice role="alert" tone="danger">
      {failureText(error)}
    </Notice>
  );
}
