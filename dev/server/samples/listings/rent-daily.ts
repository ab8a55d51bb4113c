import { album, DAY, HOUR, type CategorySample } from './sample-listing';

const DAILY_DYNA = { type: 'dyna', ratePeriod: 'day' } as const;

/** Dynas by the day: enough of one kind, from enough sellers, for the price guide to show. */
export const RENT_DAILY: CategorySample[] = [
  {
    ...DAILY_DYNA,
    owner: 'fleet',
    minutesAgo: 20 * HOUR,
    title: 'دينا تجميد لتوزيع الفروع باليومية',
    description: 'توزيع على الفروع داخل الرياض، مع سجل حرارة مطبوع لكل مشوار.',
    city: 'riyadh',
    priceSar: 520,
    specs: {
      make: 'Isuzu',
      model: 'NPR',
      year: 2023,
      capacityTons: 4,
      unitTempMinC: -20,
      withDriver: true,
    },
    pictures: album(
      { type: 'dyna', colour: 'white', stripe: 'navy', livery: 'solid', scene: 'dock' },
      ['quarter', 'rear'],
    ),
  },
  {
    ...DAILY_DYNA,
    owner: 'haulier',
    minutesAgo: 2 * DAY,
    title: 'دينا مبردة يومي في أبها والخميس',
    description: 'سائق يعرف العقبات، والصندوق مغسول ومعقم قبل كل حمولة.',
    city: 'khamis-mushait',
    priceSar: 480,
    specs: {
      make: 'Hino',
      model: '300',
      year: 2021,
      capacityTons: 4.5,
      unitTempMinC: -18,
      withDriver: true,
    },
    pictures: album(
      { type: 'dyna', colour: 'green', stripe: 'green', livery: 'wave', scene: 'mountains' },
      ['quarter', 'side'],
    ),
  },
  {
    ...DAILY_DYNA,
    owner: 'dealer',
    minutesAgo: 4 * DAY,
    title: 'فوسو كانتر ثلاجة إيجار يومي بدون سائق',
    description: 'تأمين شامل و300 كم في اليوم. الاستلام من المعرض في الخمرة.',
    city: 'jeddah',
    priceSar: 350,
    specs: {
      make: 'Mitsubishi Fuso',
      model: 'Canter',
      year: 2020,
      capacityTons: 4,
      unitTempMinC: -10,
      withDriver: false,
    },
    pictures: album(
      { type: 'dyna', colour: 'silver', stripe: 'red', livery: 'slash', scene: 'port' },
      ['quarter', 'side'],
    ),
  },
  {
    ...DAILY_DYNA,
    owner: 'coldStore',
    minutesAgo: 6 * DAY,
    title: 'دينا فريزر برافعة خلفية للإيجار اليومي',
    description: 'تحمّل الطبالي بدون رصيف. مشاوير الجبيل والدمام والخبر.',
    city: 'jubail',
    priceSar: 600,
    specs: {
      make: 'Isuzu',
      model: 'NQR',
      year: 2024,
      capacityTons: 5,
      unitTempMinC: -25,
      withDriver: true,
    },
    pictures: album(
      { type: 'dyna', colour: 'white', stripe: 'teal', livery: 'band', scene: 'desert' },
      ['quarter', -25],
    ),
  },
  {
    ...DAILY_DYNA,
    owner: 'dateFarm',
    minutesAgo: 8 * DAY,
    title: 'دينا مبردة باليومية داخل القصيم',
    description: 'تناسب التمور والخضار. السعر مع السائق، والديزل على المستأجر.',
    city: 'buraydah',
    priceSar: 420,
    specs: {
      make: 'Hino',
      model: '300',
      year: 2022,
      capacityTons: 4,
      unitTempMinC: 0,
      withDriver: true,
    },
    pictures: album(
      { type: 'dyna', colour: 'white', stripe: 'green', livery: 'solid', scene: 'palms' },
      ['quarter', 'side'],
    ),
  },
];
