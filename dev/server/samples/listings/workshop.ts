import { DAY, HOUR, type CategorySample } from './sample-listing';

export const WORKSHOP: CategorySample[] = [
  {
    owner: 'workshop',
    minutesAgo: 70,
    type: 'cooling_repair',
    title: 'ورشة متنقلة لصيانة ثلاجات الشاحنات 24 ساعة',
    description: [
      'الثلاجة ما تبرد أو تفصل؟ نجيك في الطائف والهدا والسيل وطريق الرياض.',
      'كشف تهريب وتعبئة فريون وتغيير كمبروسر في موقعك.',
      'السعر للكشف، وينخصم من قيمة الإصلاح.',
    ].join('\n'),
    city: 'taif',
    priceSar: 150,
    specs: { brandsServed: 'ثيرمو كينج، كارير، زانوتي، ثيرمال ماستر' },
    pictures: [
      { subject: 'workshopVan', colour: 'orange', scene: 'desert', mirrored: true },
      { subject: 'toolkit', colour: 'red', scene: 'studio' },
      { subject: 'refrigerant', colour: 'green', scene: 'warmStudio' },
    ],
  },
  {
    owner: 'roadService',
    minutesAgo: 8 * HOUR,
    type: 'tyres',
    title: 'بنشر متنقل للشاحنات على طريق الهجرة',
    description: [
      'تغيير ورقع كفرات الدينات والتريلات وأنت في مكانك.',
      'معنا المقاسات الدارجة جديد ومستعمل.',
      'السعر للكفر الواحد حتى 50 كم من المدينة.',
    ].join('\n'),
    city: 'madinah',
    priceSar: 120,
    specs: { brandsServed: 'جميع الشاحنات' },
    pictures: [
      { subject: 'tyreService', colour: 'yellow', scene: 'cliffs' },
      { subject: 'toolkit', colour: 'charcoal', scene: 'warmStudio', mirrored: true },
    ],
  },
  {
    owner: 'roadService',
    minutesAgo: 2 * DAY + 2 * HOUR,
    type: 'mechanical',
    title: 'ميكانيكي وكهربائي ديزل متنقل في عفيف',
    description: [
      'سلف ودينمو وسيور وليات هواء، وفحص كمبيوتر على الطريق.',
      'الأولوية للشاحنات المحملة، والسعر بعد معرفة العطل.',
    ].join('\n'),
    city: 'afif',
    specs: { brandsServed: 'ايسوزو، هينو، مرسيدس، فولفو' },
    pictures: [
      { subject: 'workshopVan', colour: 'red', scene: 'dusk' },
      { subject: 'toolkit', colour: 'blue', scene: 'studio' },
    ],
  },
  {
    owner: 'bodyBuilder',
    minutesAgo: 4 * DAY + 11 * HOUR,
    type: 'insulation',
    title: 'إصلاح عزل وصناديق البرادات في موقعك',
    description: [
      'ترميم فيبر وحقن فوم وتغيير أرضيات وربلات أبواب.',
      'نخدم الخرج وجنوب الرياض، والمعاينة مجانية للأساطيل.',
    ].join('\n'),
    city: 'al-kharj',
    specs: { brandsServed: 'صناديق الفيبر والساندوتش بانل' },
    pictures: [
      { subject: 'workshopVan', colour: 'teal', scene: 'dock', mirrored: true },
      { subject: 'insulatedBox', colour: 'teal', scene: 'warmStudio' },
    ],
  },
  {
    owner: 'partsShop',
    minutesAgo: 9 * DAY + 9 * HOUR,
    type: 'cooling_repair',
    title: 'Mobile reefer technician, Dammam and Khobar',
    description: [
      'Alarm diagnosis, leak repair and gas charging at your yard or on the road.',
      'The van carries common parts from our shop.',
      'The price is the call-out fee. We speak Arabic, English and Urdu.',
    ].join('\n'),
    city: 'dammam',
    priceSar: 200,
    specs: { brandsServed: 'Thermo King, Carrier, Daikin' },
    pictures: [
      { subject: 'workshopVan', colour: 'blue', scene: 'port' },
      { subject: 'filters', colour: 'red', scene: 'workbench' },
    ],
  },
  {
    owner: 'roadService',
    minutesAgo: 18 * DAY,
    type: 'cooling_repair',
    title: 'فني تبريد برادات متنقل على طريق الشمال',
    description: [
      'نغطي حفر الباطن والقيصومة إلى النعيرية.',
      'تهريب فريون، مراوح واقفة، وحدة ما تشتغل: نصلحها في مكانك.',
      'السعر للطلعة والقطع بفاتورتها.',
    ].join('\n'),
    city: 'hafar-al-batin',
    priceSar: 180,
    specs: { brandsServed: 'كارير، ثيرموكينج، هواسونج' },
    pictures: [{ subject: 'workshopVan', colour: 'white', scene: 'cliffs', mirrored: true }],
  },
];
