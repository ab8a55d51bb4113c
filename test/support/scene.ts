import { ROUTES } from '@qaris/contract';
import { TRUCK } from './market';
import { fileForm, plainPhoto } from './photos';
import { ask, emptyReturn, HIGHWAY, REPAIR, transport } from './requests';

/** An owner with one of everything, a partner who deals with them, and what about them is private. */
export async function setScene(market) {
  const email = `owner${market.newPhone().slice(1)}@example.com`;
  const [owner, partner] = [await market.member({}, { email }), await market.member()];
  const phone = market.newPhone();
  await owner.requestPhoneCode({ body: { phone } });
  await owner.changePhone({ body: { phone, code: market.codeSentTo(phone) } });
  await owner.updateProvider({ body: { basePoint: { lat: 24.4321, lng: 46.8765 } } });

  const listing = await owner.post();
  const sold = await owner.post({ photos: listing.photos });
  const commission = await owner.closeListing({ id: sold.id, body: { dealAmountSar: '98765.43' } });
  const chat = await partner.openConversation({ body: { listingId: listing.id } });
  const request = await ask(market, owner, transport(market, HIGHWAY));
  const [trip, passing] = [
    await owner.postTrip({ body: emptyReturn(market) }),
    await partner.postTrip({ body: emptyReturn(market) }),
  ];
  const search = await owner.saveSearch({ body: { q: 'دينا' } });
  const offer = await partner.makeOffer({ id: request.id, body: {} });
  await partner.report({ body: { targetType: 'listing', targetId: listing.id, reason: 'spam' } });
  const [reported] = await market.sql('select id from cases where target_id = $1', listing.id);

  const secrets = new RegExp(
    [phone.slice(4), email, '24\\.4321', '98765\\.43', '987\\.65', '":22\\.72\\b'].join('|'),
  );
  return {
    owner,
    partner,
    listing,
    sold,
    commission,
    chat,
    request,
    offer,
    reported,
    trip,
    passing,
    search,
    secrets,
  };
}

/** A well-formed call to the route, aimed at the scene's records. */
export async function callFor(name, market, scene, caller) {
  const {
    owner,
    listing,
    sold,
    commission,
    chat,
    request,
    offer,
    reported,
    trip,
    passing,
    search,
  } = scene;
  const photo = async () => (await caller.upload?.().catch(() => null)) ?? listing.photos[0];
  const bodies = {
    requestCode: () => ({ phone: market.newPhone() }),
    verifyCode: () => ({ phone: market.newPhone(), code: '123456' }),
    requestPhoneCode: () => ({ phone: market.newPhone() }),
    changePhone: () => ({ phone: market.newPhone(), code: '123456' }),
    updateMe: () => ({
      displayName: 'اسم جديد',
      city: 'riyadh',
      language: 'ar',
      avatarUrl: null,
      acceptTerms: true,
    }),
    uploadPhoto: async () => fileForm(await plainPhoto()),
    publishListing: async () => ({
      ...TRUCK,
      priceSar: 500,
      specs: { make: 'هينو', year: 2020 },
      photos: [await photo()],
    }),
    editListing: () => ({ title: 'عنوان جديد', specs: { capacityTons: 4 } }),
    describeListing: () => ({ ...TRUCK, fields: { make: 'هينو', year: 2020 } }),
    closeListing: () => ({ dealAmountSar: 500 }),
    correctCommission: () => ({ dealAmountSar: 500 }),
    gatewayCallback: () => ({ id: 'unknown' }),
    gatewayWebhook: () => ({ secret_token: 'dev', data: { invoice_id: 'unknown' } }),
    openConversation: () => ({ listingId: listing.id }),
    markRead: () => ({ seq: 1 }),
    postRequest: () => ({ ...REPAIR, lat: 24.7, lng: 46.7 }),
    setRequestPhoto: async () => ({ photoUrl: await photo() }),
    makeOffer: () => ({ priceSar: 300 }),
    updateProvider: () => ({ kinds: ['repair'], basePoint: { lat: 24, lng: 46 } }),
    report: () => ({ targetType: 'user', targetId: owner.id, reason: 'spam' }),
    saveSearch: () => ({ q: 'ثلاجة' }),
    postTrip: () => emptyReturn(market),
    rate: () => ({ stars: 5 }),
    setMuted: () => ({ types: ['message'] }),
    decideCase: () => ({ action: 'dismiss', reason: 'سليم', revision: 0 }),
  };
  const records = {
    listings: name === 'relistListing' ? sold : listing,
    commissions: commission,
    conversations: chat,
    requests: request,
    moderation: reported,
    trips: trip,
    'saved-searches': search,
  };
  const { id } = records[ROUTES[name].path.split('/')[1]] ?? owner;
  return {
    id,
    listingId: listing.id,
    userId: owner.id,
    responseId: offer.id,
    tripId: passing.id,
    query:
      { getAppVersion: { platform: 'ios' }, getPriceGuide: { categoryId: 'sale' } }[name] ?? {},
    body: await bodies[name]?.(),
  };
}
