import { CITIES, type City, type Point } from './cities';

/** What the map covers. Causeways and reclaimed land lie outside the borders, so the box is wider. */
export const MAP_BOX = { south: 15.5, north: 33, west: 34, east: 56.5 };

/** About 2 km between lines. */
const GRID_LINES_PER_DEGREE = 48;
export const ROUGH_PIN_KM = 2;

export function isOnMap({ lat, lng }: Point): boolean {
  return lat >= MAP_BOX.south && lat <= MAP_BOX.north && lng >= MAP_BOX.west && lng <= MAP_BOX.east;
}

/** The point that strangers get in place of a pin. It is the same for every pin near it. */
export function roughPoint({ lat, lng }: Point): Point {
  const snap = (degrees: number): number =>
    Number(
      ((Math.floor(degrees * GRID_LINES_PER_DEGREE) + 0.5) / GRID_LINES_PER_DEGREE).toFixed(3),
    );
  return { lat: snap(lat), lng: snap(lng) };
}

export function nearestCity({ lat, lng }: Point): City {
  // A degree of longitude shortens away from the equator.
  const squeeze = Math.cos((lat * Math.PI) / 180);
  const offset = (city: City): number => Math.hypot(city.lat - lat, (city.lng - lng) * squeeze);
  return CITIES.reduce((nearest, city) => (offset(city) < offset(nearest) ? city : nearest));
}
