import { useHotkeys } from 'react-hotkeys-hook';

/** These name physical keys (`event.code`), so they hold on an Arabic layout too. */
export const SHORTCUTS = {
  next: 'j',
  previous: 'k',
  search: 'slash',
  open: 'o',
  decided: 'c',
  photos: 'p',
  version: 'v',
  dismiss: 'd',
  hide: 'h',
  unhide: 'shift+h',
  suspend: 's',
  unsuspend: 'shift+s',
  undo: 'z',
  help: 'shift+slash',
} as const;

export type Shortcut = keyof typeof SHORTCUTS;

export function isDialogOpen(): boolean {
  return document.querySelector('[role="dialog"]') !== null;
}

/** A key for the page. It rests while a field has the focus or a dialog is open. */
export function useShortcut(name: Shortcut, onPress: () => void, enabled = true): void {
  useHotkeys(SHORTCUTS[name], () => onPress(), {
    enabled,
    preventDefault: true,
    ignoreEventWhen: isDialogOpen,
  });
}
