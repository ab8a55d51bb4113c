import type { ToneName } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { cn } from '../lib/cn';
import { TONES } from './tones';

export function Pill({ tone, children }: { tone: ToneName; children: ReactNode }): ReactNode {
  return (
    <span
      className={cn(
        'inline-block rounded-pill border px-2.5 py-px text-caption font-semibold whitespace-nowrap',
        TONES[tone],
      )}
    >
      {children}
    </span>
  );
}
