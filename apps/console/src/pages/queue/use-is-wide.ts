import { useSyncExternalStore } from 'react';

/** Tailwind's `lg`, from which the list and the case stand side by side. */
const wide = matchMedia('(min-width: 64rem)');

function onWidthChange(listener: () => void): () => void {
  wide.addEventListener('change', listener);
  return () => wide.removeEventListener('change', listener);
}

export function useIsWide(): boolean {
  return useSyncExternalStore(onWidthChange, () => wide.matches);
}
