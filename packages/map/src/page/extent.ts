import { latLngBounds } from 'leaflet';

/** The box that the data covers. */
export const BOX = latLngBounds([15.5, 34], [33, 56.5]);

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 15;
export const TILE_SIZE = 256;
