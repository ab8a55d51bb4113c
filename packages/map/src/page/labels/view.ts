import { point, type Bounds, type Point } from 'leaflet';
import { TILE_SIZE, TILE_UNITS } from '../extent';
import { type Tile, type Vertex } from '../layers';

/** The part of the world to label, in pixels at `zoom`. */
export interface View {
  area: Bounds;
  zoom: number;
}

interface SourceTile extends Tile {
  toPixel: (vertex: Vertex) => Point;
}

/** Labels read larger tiles than the painted ones, which cut streets too short for a name. */
const ZOOMS_OUT = 2;
const SIDE = TILE_SIZE * 2 ** ZOOMS_OUT;

export function sourceTiles({ area, zoom }: View): SourceTile[] {
  const first = area.getTopLeft().divideBy(SIDE).floor();
  const last = area.getBottomRight().divideBy(SIDE).floor();
  const tiles: SourceTile[] = [];
  for (let x = first.x; x <= last.x; x++) {
    for (let y = first.y; y <= last.y; y++) {
      const toPixel = ([u, v]: Vertex): Point =>
        point((x + u / TILE_UNITS) * SIDE, (y + v / TILE_UNITS) * SIDE);
      tiles.push({ z: zoom - ZOOMS_OUT, x, y, toPixel });
    }
  }
  return tiles;
}
