import { CITIES, nameIn, type Language } from '@qaris/market';
import { CRS, point, type Point } from 'leaflet';
import { featuresIn, type PlaceClass } from '../layers';
import { WORDS } from '../words';
import { sizeOfText, type Label, type TextKind } from './label';
import { sourceTiles, type View } from './view';

/** How many of the largest cities each wide view shows, and how many of them in larger type. */
const WIDE_VIEWS: Record<number, { shown: number; major: number }> = {
  4: { shown: 10, major: 1 },
  5: { shown: 28, major: 5 },
  6: { shown: 90, major: 10 },
  7: { shown: CITIES.length, major: 28 },
};
/** Closer in a city is an area, and a dot would mark nothing. */
const CITY_DOTS_TO_ZOOM = 9;
const DOT_GAP = 6;
const CLOSE = 36;
const NAME_SPACING = 120;
const FUEL_SPACING = 96;

/** One choice for each side of the place. Spacing lets only the first that fits stay. */
function nameAround(kind: TextKind, text: string, at: Point, hasDot: boolean): Label[] {
  const size = sizeOfText(kind, text);
  const { x, y } = size.divideBy(2).add([DOT_GAP, DOT_GAP]);
  return [point(0, y), point(0, -y), point(x, 0), point(-x, 0)].map((offset) => ({
    kind,
    text,
    size,
    centre: at.add(offset),
    spacing: NAME_SPACING,
    dot: hasDot ? at : undefined,
  }));
}

export function cityLabels({ area, zoom }: View, language: Language): Label[] {
  const { shown, major } = WIDE_VIEWS[zoom] ?? { shown: CITIES.length, major: CITIES.length };
  const cities = CITIES.slice(0, shown)
    .map((city, rank) => ({ city, rank, at: CRS.EPSG3857.latLngToPoint(city, zoom) }))
    .filter(({ at }) => area.contains(at));

  return cities.flatMap(({ city, rank, at }) => {
    const kind = rank < major ? 'major-city' : 'city';
    const sides = nameAround(kind, nameIn(language, city), at, zoom <= CITY_DOTS_TO_ZOOM);
    const neighbour = cities.find((other) => other.rank > rank && other.at.distanceTo(at) < CLOSE);
    if (!neighbour) return sides;
    // Jeddah's name would cover Makkah, so a name leans away from the next city.
    const gap = ({ centre }: Label): number =>
      centre.distanceTo(neighbour.at) - centre.distanceTo(at);
    return sides.sort((a, b) => gap(b) - gap(a));
  });
}

export function placeLabels(view: View, placeClass: PlaceClass): Label[] {
  return sourceTiles(view).flatMap((tile) =>
    featuresIn('places', tile).flatMap(({ geometry: [vertex], tags }) => {
      const at = tile.toPixel(vertex);
      if (tags.class !== placeClass || !view.area.contains(at)) return [];
      return nameAround(placeClass, tags.name, at, placeClass !== 'district');
    }),
  );
}

export function fuelLabels(view: View, language: Language): Label[] {
  const text = WORDS.fuel[language];
  return sourceTiles(view)
    .flatMap((tile) => featuresIn('fuel', tile).flatMap((fuel) => fuel.geometry.map(tile.toPixel)))
    .filter((centre) => view.area.contains(centre))
    .map((centre) => ({ kind: 'fuel', text, centre, size: point(18, 18), spacing: FUEL_SPACING }));
}
