import { CRS, point } from 'leaflet';
import { BOX, TILE_SIZE } from '../extent';
import { featuresIn, type Tile } from '../layers';
import type { Palette } from '../palette';
import { fill, fillTile, pathOf, stroke, type Pen } from './pen';

const URBAN_FROM_ZOOM = 8;
const REGION_LINES_TO_ZOOM = 7;
const FADE_WIDTH = 28;

/** The data ends at the box. Fading the sea there keeps the cut from looking like a coast. */
function fadeEdges(pen: Pen, tile: Tile, color: string): void {
  const origin = point(tile.x, tile.y).multiplyBy(TILE_SIZE);
  const min = CRS.EPSG3857.latLngToPoint(BOX.getNorthWest(), tile.z).subtract(origin);
  const max = CRS.EPSG3857.latLngToPoint(BOX.getSouthEast(), tile.z).subtract(origin);
  const fade = (x0: number, y0: number, x1: number, y1: number): void => {
    const gradient = pen.createLinearGradient(x0, y0, x1, y1);
    gradient.addColorStop(0, color);
    gradient.addColorStop(1, `${color}00`);
    fillTile(pen, gradient);
  };
  if (min.x + FADE_WIDTH > 0) fade(min.x, 0, min.x + FADE_WIDTH, 0);
  if (min.y + FADE_WIDTH > 0) fade(0, min.y, 0, min.y + FADE_WIDTH);
  if (max.x - FADE_WIDTH < TILE_SIZE) fade(max.x, 0, max.x - FADE_WIDTH, 0);
  if (max.y - FADE_WIDTH < TILE_SIZE) fade(0, max.y, 0, max.y - FADE_WIDTH);
}

export function paintGround(pen: Pen, tile: Tile, palette: Palette): void {
  const land = pathOf(featuresIn('land', tile));
  const regions = pathOf(featuresIn('regions', tile));

  fillTile(pen, palette.sea);
  fill(pen, land, palette.abroad);
  fadeEdges(pen, tile, palette.abroad);
  fill(pen, regions, palette.land);

  if (tile.z >= URBAN_FROM_ZOOM) fill(pen, pathOf(featuresIn('urban', tile)), palette.urban);
  // Closer in, a region's line could be taken for a minor road.
  if (tile.z <= REGION_LINES_TO_ZOOM) stroke(pen, regions, palette.regionLine, 0.6);
  stroke(pen, pathOf(featuresIn('border', tile)), palette.border, 1.2);
}
