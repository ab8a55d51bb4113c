import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { Action } from './Button';

interface Toast {
  text: string;
  tone: 'success' | 'danger';
  action?: Action;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(text: string, tone: Toast['tone'] = 'success', action?: Action): void {
  useToast.setState({ toast: { text, tone, action } });
  AccessibilityInfo.announceForAccessibility(text);
}
