export interface SampleAccount {
  phone: string;
  displayName: string;
  city: string;
  /** Who this is, for the dev page. */
  about: string;
}

/** Every name is invented. */
export const SAMPLE_ACCOUNTS = {
  fleet: {
    phone: '+966500000001',
    displayName: 'أسطول صقيع نجد',
    city: 'riyadh',
    about: 'Fleet owner',
  },
  distributor: {
    phone: '+966500000002',
    displayName: 'مؤونة الشتاء للمجمدات',
    city: 'riyadh',
    about: 'Frozen-food distributor',
  },
  dealer: {
    phone: '+966500000003',
    displayName: 'معرض درب النسيم للشاحنات',
    city: 'jeddah',
    about: 'Truck dealer',
  },
  driver: {
    phone: '+966500000004',
    displayName: 'أبو راكان',
    city: 'riyadh',
    about: 'Owner-driver',
  },
  workshop: {
    phone: '+966500000005',
    displayName: 'ورشة نسمة الهدا المتنقلة',
    city: 'taif',
    about: 'Mobile workshop',
  },
  partsShop: {
    phone: '+966500000006',
    displayName: 'ركن الزمهرير لقطع التبريد',
    city: 'dammam',
    about: 'Spare-parts shop',
  },
  bodyBuilder: {
    phone: '+966500000007',
    displayName: 'مصنع درع البرد للعزل',
    city: 'al-kharj',
    about: 'Box and cold-room builder',
  },
  dateFarm: {
    phone: '+966500000008',
    displayName: 'مزارع ظل العذوق',
    city: 'buraydah',
    about: 'Date farm',
  },
  fishTrader: {
    phone: '+966500000009',
    displayName: 'أسماك موج المرسى',
    city: 'jazan',
    about: 'Fish trader',
  },
  haulier: {
    phone: '+966500000010',
    displayName: 'نقليات ضباب السراة',
    city: 'khamis-mushait',
    about: 'Southern haulier',
  },
  roadService: {
    phone: '+966500000011',
    displayName: 'فزعة الدرب لخدمات الطريق',
    city: 'madinah',
    about: 'Roadside repair network',
  },
  coldStore: {
    phone: '+966500000012',
    displayName: 'مخازن مرفأ الجليد',
    city: 'jubail',
    about: 'Cold store and container hire',
  },
  suspect: {
    phone: '+966500000013',
    displayName: 'عروض لا تفوّت',
    city: 'jeddah',
    about: 'Reported seller',
  },
  moderator: {
    phone: '+966500000099',
    displayName: 'نورة المشرفة',
    city: 'riyadh',
    about: 'Moderator',
  },
} satisfies Record<string, SampleAccount>;

export type SampleAccountKey = keyof typeof SAMPLE_ACCOUNTS;
