import { DAY, later, riyadhDay } from '@qaris/market';

export const HIGHWAY = { lat: 22.72, lng: 42.17 };
export const REPAIR = { type: 'repair', originCity: 'riyadh', note: 'ما يبرد' };

export function dayIn(market, days) {
  return riyadhDay(later(market.app.clock.now(), days * DAY));
}

export function transport(market, fields = {}) {
  return {
    type: 'transport',
    tempClass: 'frozen',
    originCity: 'riyadh',
    destination: 'jeddah',
    pickupDate: dayIn(market, 1),
    ...fields,
  };
}

export function emptyReturn(market, fields = {}) {
  return {
    originCity: 'riyadh',
    destination: 'jeddah',
    day: dayIn(market, 1),
    tons: 10,
    tempClass: 'frozen',
    ...fields,
  };
}

/** Posts a request, and returns it once the providers have been told. */
export async function ask(market, owner, body) {
  const { id } = await owner.postRequest({ body });
  await market.jobsDone();
  return owner.getRequest({ id });
}

/** The names of those who were told of the request, once for each time. */
export async function toldOf(request, people) {
  const lists = await Promise.all(
    Object.values(people).map((person) => person.listNotifications()),
  );
  return Object.keys(people).flatMap((name, index) =>
    lists[index].items.filter(({ refId }) => refId === request.id).map(() => name),
  );
}

export async function listPostedRequests(owner) {
  return (await owner.listOwnRequests()).items;
}
