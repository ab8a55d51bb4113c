import { roadsIn, type RoadClass, type Tile } from '../layers';
import type { Palette } from '../palette';
import { pathOf, stroke, type Pen } from './pen';

/** From the bottom up. `widths` has one entry for each zoom, starting at `fromZoom`. */
const ROADS: { roadClass: RoadClass; fromZoom: number; widths: number[] }[] = [
  { roadClass: 'tertiary', fromZoom: 11, widths: [0.8, 1.1, 1.8, 2.8, 4] },
  { roadClass: 'secondary', fromZoom: 8, widths: [0.8, 0.9, 1, 1.3, 2, 2.8, 4, 5.5] },
  { roadClass: 'primary', fromZoom: 6, widths: [0.7, 1, 1.3, 1.4, 1.6, 2.1, 2.7, 3.6, 5, 6.5] },
  {
    roadClass: 'trunk',
    fromZoom: 4,
    widths: [0.6, 0.9, 1.2, 1.4, 1.8, 2, 2.3, 2.8, 3.4, 4.4, 6, 7],
  },
  { roadClass: 'motorway', fromZoom: 4, widths: [1, 1.4, 1.6, 2, 2.6, 2.8, 3, 3.6, 4, 5, 6.5, 8] },
];

const CASED_FROM_WIDTH = 1.5;
const CASING = 0.75;

export function paintRoads(pen: Pen, tile: Tile, palette: Palette): void {
  const roads = ROADS.filter(({ fromZoom }) => tile.z >= fromZoom).map(
    ({ roadClass, fromZoom, widths }) => ({
      path: pathOf(roadsIn(roadClass, tile)),
      width: widths[tile.z - fromZoom]!,
      ...palette.roads[roadClass],
    }),
  );
  const narrow = roads.filter(({ width }) => width < CASED_FROM_WIDTH);
  const wide = roads.filter(({ width }) => width >= CASED_FROM_WIDTH);

  for (const { path, width, thin } of narrow) stroke(pen, path, thin, width);
  // Every casing goes under every fill, so that roads join at crossings.
  for (const { path, width, casing } of wide) stroke(pen, path, casing, width + 2 * CASING);
  for (const { path, width, fill } of wide) stroke(pen, path, fill, width);
}
