import type { ToneName } from '@qaris/tokens';

export const TONES: Record<ToneName, string> = {
  neutral: 'border-neutral-edge bg-neutral-tint text-neutral-ink',
  brand: 'border-brand-edge bg-brand-tint text-brand-ink',
  cold: 'border-cold-edge bg-cold-tint text-cold-ink',
  success: 'border-success-edge bg-success-tint text-success-ink',
  warning: 'border-warning-edge bg-warning-tint text-warning-ink',
  danger: 'border-danger-edge bg-danger-tint text-danger-ink',
};
