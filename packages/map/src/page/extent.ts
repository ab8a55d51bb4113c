import { MAP_BOX } from '@qaris/market';
import { latLngBounds } from 'leaflet';

/** The box that the data covers. */
export const BOX = latLngBounds([MAP_BOX.south, MAP_BOX.west], [MAP_BOX.north, MAP_BOX.east]);

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 15;

/** The side of a tile in CSS pixels. */
export const TILE_SIZE = 256;
/** The side of a tile in the units of its features. */
export const TILE_UNITS = 4096;
/** How many units features run past a tile's edge, so that wide strokes meet. */
export const TILE_BUFFER = 128;
