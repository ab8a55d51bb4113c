import type { Named } from './language';
import type { Unit } from './typed-number';

export interface TextField {
  kind: 'text' | 'brand';
  maxLength: number;
}
export interface NumberField {
  kind: 'number';
  unit: Unit;
  min: number;
  max: number;
  decimals: number;
}
export interface ChoiceField {
  kind: 'choice';
  options: readonly Condition[];
}
export type SpecField = TextField | NumberField | ChoiceField | { kind: 'flag' };

export const CONDITIONS = ['new', 'used', 'refurbished', 'salvaged'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const CONDITION_NAMES: Record<Condition, Named> = {
  new: { nameAr: 'جديد', nameEn: 'New' },
  used: { nameAr: 'مستعمل', nameEn: 'Used' },
  refurbished: { nameAr: 'مجدّد', nameEn: 'Refurbished' },
  salvaged: { nameAr: 'تشليح', nameEn: 'Salvaged' },
};

function named<const Field extends SpecField>(
  nameAr: string,
  nameEn: string,
  field: Field,
): Field & Named {
  return { ...field, nameAr, nameEn };
}

function number(unit: Unit, min: number, max: number, decimals = 0): NumberField {
  return { kind: 'number', unit, min, max, decimals };
}

/** Dealers sell next year's models, and sometimes the year's after. */
const NEWEST_MODEL_YEAR = new Date().getFullYear() + 2;

/** Every specification a listing can have. Each category picks its own from these. */
export const SPEC_FIELDS = {
  make: named('الماركة', 'Make', { kind: 'brand', maxLength: 40 }),
  model: named('الطراز', 'Model', { kind: 'text', maxLength: 40 }),
  year: named('سنة الموديل', 'Year', number('year', 1970, NEWEST_MODEL_YEAR)),
  capacityTons: named('الحمولة', 'Capacity', number('tons', 0.1, 60, 2)),
  mileageKm: named('الممشى', 'Mileage', number('km', 0, 5_000_000)),
  unitTempMinC: named('أدنى حرارة', 'Lowest temperature', number('celsius', -70, 25)),
  unitBrand: named('وحدة التبريد', 'Cooling unit', { kind: 'brand', maxLength: 40 }),
  unitHours: named('ساعات تشغيل الوحدة', 'Unit hours', number('hours', 0, 200_000)),
  electricStandby: named('تشغيل كهربائي', 'Electric standby', { kind: 'flag' }),
  withDriver: named('مع سائق', 'With driver', { kind: 'flag' }),
  partNumber: named('رقم القطعة', 'Part number', { kind: 'text', maxLength: 40 }),
  fits: named('تركب على', 'Fits', { kind: 'text', maxLength: 120 }),
  condition: named('الحالة', 'Condition', { kind: 'choice', options: CONDITIONS }),
  brandsServed: named('الماركات التي نخدمها', 'Brands served', { kind: 'text', maxLength: 120 }),
};

export type SpecKey = keyof typeof SPEC_FIELDS;

interface ValueByKind {
  text: string;
  brand: string;
  number: number;
  flag: boolean;
  choice: Condition;
}
export type Specs = { [Key in SpecKey]?: ValueByKind[(typeof SPEC_FIELDS)[Key]['kind']] };

/** The trade's customary temperature for frozen goods. It is not a legal limit. */
export const FROZEN_TEMP_C = -18;
