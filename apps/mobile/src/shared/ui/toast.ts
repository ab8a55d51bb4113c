import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface Toast {
  text: string;
  tone: 'success' | 'danger';
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(text: string, tone: Toast['tone'] = 'success'): void {
  useToast.setState({ toast: { text, tone } });
  AccessibilityInfo.announceForAccessibility(text);
}
