import type { Named } from './language';

/** One thing in the trade, with every spelling that should find it. */
export interface Term extends Named {
  id: string;
  spellings: string[];
}

function term(nameEn: string, nameAr: string, others = ''): Term {
  const id = nameEn.toLowerCase().replace(/\s/g, '');
  return { id, nameEn, nameAr, spellings: [nameEn, nameAr, ...others.split(', ').filter(Boolean)] };
}

export const TRUCK_MAKES: Term[] = [
  term('Isuzu', 'إيسوزو', 'اسوزو, ايزوزو, ايسوزي, izuzu'),
  term('Mitsubishi', 'ميتسوبيشي', 'متسوبيشي'),
  term('Hino', 'هينو'),
  term('Toyota', 'تويوتا', 'تيوتا'),
  term('Hyundai', 'هيونداي', 'هونداي, hundai, hyundia'),
  term('Mercedes', 'مرسيدس', 'مرسدس, marcedes'),
  term('Fuso', 'فوسو', 'فوزو'),
  term('Nissan', 'نيسان', 'نسان'),
  term('Volvo', 'فولفو'),
  term('MAN', 'مان'),
  term('Scania', 'سكانيا', 'اسكانيا'),
  term('Iveco', 'إيفيكو', 'افيكو'),
];

export const COOLING_BRANDS: Term[] = [
  term('Thermo King', 'ثيرمو كينج', 'ثيرمو كينغ, ثيرموكنج, ثيرموكنق, ترموكنج'),
  term('Carrier', 'كارير', 'كاريير'),
  term('Zanotti', 'زانوتي', 'زنوتي'),
  term('Thermal Master', 'ثيرمال ماستر'),
  term('Hwasung', 'هواسونج'),
  term('Daikin', 'دايكن'),
  term('Denso', 'دينسو', 'دنسو'),
];

export const TRADE_WORDS: Term[] = [
  term('Dyna', 'دينا', 'دينة, ديانا, داينا, دينات'),
  term('Lorry', 'لوري', 'لوريات, lorries'),
  term('Trailer', 'تريلا', 'تريلة, تريلات, مقطورة, trailers'),
  term('Pickup', 'ونيت', 'وانيت, بيكاب, بكب, pickups'),
  term('Van', 'فان', 'باص, vans'),
  term('Truck', 'شاحنة', 'شاحنات, trucks'),
  term('Reefer', 'ثلاجة', 'تلاجة, ثلاجات, براد, برادات, reefers'),
  term('Canter', 'كانتر', 'كنتر'),
  term('Hiace', 'هايس'),
  term('Hilux', 'هايلكس', 'هايلوكس, هيلوكس'),
  term('Actros', 'أكتروس', 'اكترس'),
  term('Compressor', 'كمبروسر', 'كمبرسر, ضاغط'),
  term('Rent', 'إيجار', 'اجار, تأجير, rental'),
  term('Workshop', 'ورشة', 'ورش, workshops'),
  term('Frozen', 'مجمد', 'مجمدة, مجمدات'),
  term('Chilled', 'مبرد', 'مبردة, مبردات'),
];
