import type { Language, Point } from '@qaris/market';
import type { ColorScheme } from '@qaris/tokens';

export const ATTRIBUTION_URL = 'https://www.openstreetmap.org/copyright';

/**
 * What the app sends as a JSON string after 'ready', and again on any change.
 * A centre and zoom equal to the last scene's leave the view where the user has put it.
 */
export interface MapScene {
  language: Language;
  scheme: ColorScheme;
  centre: Point;
  /** A whole number from 4 (the country) to 15 (streets). */
  zoom: number;
  /** Replaces the pin on the map, also one that the user has set. */
  pin: Point | null;
  isEditable: boolean;
  /** Draws an approximate area in place of the pin. */
  radiusKm?: number;
}

/** What the page sends as a JSON string. On 'attribution' the app opens `ATTRIBUTION_URL`. */
export type MapEvent = { type: 'ready' } | { type: 'pin'; point: Point } | { type: 'attribution' };
