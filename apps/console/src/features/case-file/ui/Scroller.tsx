import { useEffect, useRef, type ReactNode } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';
import { isDialogOpen } from '@/shared/lib/shortcuts';

function focusUnlessTyping(element: HTMLElement): void {
  if (document.activeElement instanceof HTMLInputElement || isDialogOpen()) return;
  element.focus({ preventScroll: true, focusVisible: false });
}

/** Takes the focus as a case opens, and again at an arrow key, which then scrolls it. */
export function Scroller({ children }: { children: ReactNode }): ReactNode {
  const area = useRef<HTMLDivElement>(null);
  useEffect(() => focusUnlessTyping(area.current!), []);
  useHotkeys(['up', 'down'], () => focusUnlessTyping(area.current!));
  return (
    <div
      ref={area}
      tabIndex={0}
      className="min-h-0 flex-1 divide-y overflow-y-auto -outline-offset-2 outline-text-faint"
    >
      {children}
    </div>
  );
}
