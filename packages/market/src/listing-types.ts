import type { Named } from './language';

export const TYPE_NAMES = {
  pickup: { nameAr: 'ونيت', nameEn: 'Pickup' },
  van: { nameAr: 'فان', nameEn: 'Van' },
  dyna: { nameAr: 'دينا', nameEn: 'Dyna' },
  lorry: { nameAr: 'لوري', nameEn: 'Lorry' },
  trailer: { nameAr: 'تريلا', nameEn: 'Trailer' },
  cooling_unit: { nameAr: 'وحدة تبريد', nameEn: 'Cooling unit' },
  insulated_box: { nameAr: 'صندوق معزول', nameEn: 'Insulated box' },
  cold_room: { nameAr: 'غرفة تبريد', nameEn: 'Cold room' },
  container: { nameAr: 'حاوية', nameEn: 'Container' },
  monitoring: { nameAr: 'مراقبة حرارة', nameEn: 'Temperature monitor' },
  compressor: { nameAr: 'كمبروسر', nameEn: 'Compressor' },
  coil: { nameAr: 'مكثّف ومبخّر', nameEn: 'Condenser, evaporator' },
  fan: { nameAr: 'مراوح', nameEn: 'Fans' },
  electrical: { nameAr: 'كهرباء وتحكم', nameEn: 'Electrics, controls' },
  consumable: { nameAr: 'مستهلكات', nameEn: 'Consumables' },
  body_part: { nameAr: 'قطع الصندوق', nameEn: 'Box parts' },
  cooling_repair: { nameAr: 'صيانة تبريد', nameEn: 'Cooling repair' },
  mechanical: { nameAr: 'ميكانيكا وكهرباء', nameEn: 'Engine, electrics' },
  tyres: { nameAr: 'بنشر وكفرات', nameEn: 'Tyres' },
  insulation: { nameAr: 'عزل وصناديق', nameEn: 'Insulation' },
  storage: { nameAr: 'تخزين', nameEn: 'Storage' },
  supplies: { nameAr: 'مستلزمات', nameEn: 'Supplies' },
  service: { nameAr: 'خدمات', nameEn: 'Services' },
} satisfies Record<string, Named>;

export type ListingType = keyof typeof TYPE_NAMES;
export const LISTING_TYPES = Object.keys(TYPE_NAMES) as ListingType[];
