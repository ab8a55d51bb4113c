import type { Section } from './section';

export const about = {
  title: { ar: 'عن قارس', en: 'About Qaris' },
  help: { ar: 'المساعدة', en: 'Help' },
  privacy: { ar: 'سياسة الخصوصية', en: 'Privacy policy' },
  support: { ar: 'الدعم', en: 'Support' },
  appeal: { ar: 'للاعتراض راسل {{email}}', en: 'To appeal, write to {{email}}' },
  credits: { ar: 'مصادر البيانات والتراخيص', en: 'Data credits and licences' },
  mapCredit: {
    ar: 'بيانات الخريطة والمدن من مساهمي OpenStreetMap برخصة ODbL، ومعها بيانات معدّلة من GeoNames برخصة CC BY 4.0 وبيانات من Who’s On First. راسل الدعم لتحصل على نسخة منها.',
    en: 'Map and city data © OpenStreetMap contributors, under the ODbL. It includes modified data from GeoNames, under CC BY 4.0, and data from Who’s On First. Ask support for a copy.',
  },
  softwareCredit: {
    ar: 'الخط IBM Plex برخصة OFL، وترسم الخريطة مكتبتا Leaflet و geojson-vt.',
    en: 'The typeface is IBM Plex, under the OFL. Leaflet and geojson-vt draw the map.',
  },
} as const satisfies Section;

export const update = {
  available: { ar: 'يتوفر إصدار جديد', en: 'A new version is out' },
  availableHint: {
    ar: 'حدّث قارس لتحصل على آخر التحسينات.',
    en: 'Update Qaris to get the latest improvements.',
  },
  required: { ar: 'حدّث قارس للمتابعة', en: 'Update Qaris to continue' },
  requiredHint: {
    ar: 'هذا الإصدار لم يعد مدعومًا. حدّثه من المتجر.',
    en: 'This version is no longer supported. Update it from the store.',
  },
  update: { ar: 'حدّث الآن', en: 'Update' },
  later: { ar: 'لاحقًا', en: 'Later' },
} as const satisfies Section;
