import { SECOND } from '@qaris/market';
import { create } from 'zustand';

/** Long enough to read the next case and still think better of the last. */
const TOAST_LIFETIME = 20 * SECOND;

interface Toast {
  tone: 'success' | 'warning';
  text: string;
  /** A user's words that say what the text is about. */
  subject?: string;
  onUndo?: () => void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let timer: number | undefined;

/** Replaces the toast on screen, so that the undo key never has two meanings. */
export function showToast(toast: Toast): void {
  useToast.setState({ toast });
  window.clearTimeout(timer);
  timer = window.setTimeout(hideToast, TOAST_LIFETIME);
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
