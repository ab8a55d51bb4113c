import type { Language } from '@qaris/market';

export const ATTRIBUTION = '© OpenStreetMap contributors';

export const WORDS = {
  zoomIn: { ar: 'تكبير', en: 'Zoom in' },
  zoomOut: { ar: 'تصغير', en: 'Zoom out' },
  pin: { ar: 'الموقع المحدد', en: 'Pinned location' },
  area: { ar: 'الموقع التقريبي', en: 'Approximate location' },
  fuel: { ar: 'محطة وقود', en: 'Fuel station' },
} satisfies Record<string, Record<Language, string>>;
