import {
  isOnMap,
  nearestCity,
  plainTyped,
  SPEC_FIELDS,
  TEMP_CLASSES,
  type Point,
} from '@qaris/market';
import * as z from 'zod';
import { blankable, CityId, Id, line, paragraphs, PhotoUrl, refuse, typedNumber } from '../inputs';

export const REQUEST_LIMITS = { note: 500, cargo: 60, alarmCode: 20 };

export const Day = z.string().overwrite(plainTyped).pipe(z.iso.date());

const Common = z.object({
  clientId: blankable(Id),
  originCity: blankable(CityId),
  lat: z.number().nullish(),
  lng: z.number().nullish(),
  photoUrl: blankable(PhotoUrl),
});

const Transport = Common.extend({
  type: z.literal('transport'),
  tempClass: z.enum(TEMP_CLASSES),
  destination: CityId,
  pickupDate: Day,
  tons: blankable(typedNumber(SPEC_FIELDS.capacityTons)),
  cargo: blankable(line(1, REQUEST_LIMITS.cargo)),
  note: blankable(paragraphs(REQUEST_LIMITS.note)),
});

const Part = Common.extend({
  type: z.literal('part'),
  note: paragraphs(REQUEST_LIMITS.note),
  unitBrand: blankable(line(1, SPEC_FIELDS.unitBrand.maxLength)),
});

const Repair = Part.extend({
  type: z.literal('repair'),
  isLoaded: z.boolean().nullish(),
  alarmCode: blankable(line(1, REQUEST_LIMITS.alarmCode)),
});

const Coordinates = Common.pick({ lat: true, lng: true });

function checkPlace(
  { originCity, lat = null, lng = null }: z.output<typeof Common>,
  context: z.RefinementCtx,
): void {
  if (lat !== null && lng !== null) {
    if (!isOnMap({ lat, lng })) refuse(context, 'off_map', 'lat');
  } else if (lat !== lng) refuse(context, 'required', lat === null ? 'lat' : 'lng');
  else if (!originCity) refuse(context, 'required', 'originCity');
}

export function pinOf({ lat, lng }: { lat?: number | null; lng?: number | null }): Point | null {
  return lat && lng ? { lat, lng } : null;
}

export const RequestInput = z
  .discriminatedUnion('type', [Transport, Repair, Part])
  .superRefine(checkPlace, { when: ({ value }) => Coordinates.safeParse(value).success })
  .transform((request) => ({
    ...request,
    originCity: request.originCity ?? nearestCity(pinOf(request)!).id,
  }));
export type RequestInput = z.output<typeof RequestInput>;
export type TypedRequest = z.input<typeof RequestInput>;
