import type { ReactNode } from 'react';
import { cn } from '../lib/cn';

function printed(keys: string): string {
  return keys.replace('shift+slash', '?').replace('slash', '/').replace('+', ' ');
}

/** A key or a chord, such as `shift+h`, as the keyboard prints it. */
export function Keys({ keys }: { keys: string }): ReactNode {
  return (
    <kbd
      dir="ltr"
      className="inline-block min-w-6 rounded-tile border border-current/35 px-1.5 text-center font-sans text-caption font-normal whitespace-nowrap capitalize"
    >
      {printed(keys)}
    </kbd>
  );
}

/** A control's key. It is no part of the control's name, and a touch screen has no use for it. */
export function KeyHint({ keys, className }: { keys: string; className?: string }): ReactNode {
  return (
    <span aria-hidden className={cn('flex pointer-coarse:hidden', className)}>
      <Keys keys={keys} />
    </span>
  );
}
