import { point, type Point } from 'leaflet';
import type { PlaceClass } from '../layers';

export type TextKind = PlaceClass | 'major-city' | 'city' | 'street' | 'shield';

/** Positions are pixels of the whole world at the current zoom. */
export interface Label {
  kind: TextKind | 'fuel';
  text: string;
  centre: Point;
  size: Point;
  /** How far it stays from another label of the same kind and text. */
  spacing: number;
  /** Radians, for a name that lies along a street. */
  angle?: number;
  /** Where the place itself is, for a name that stands beside a dot. */
  dot?: Point;
}

const TYPE: Record<TextKind, { size: number; weight: number }> = {
  'major-city': { size: 14, weight: 600 },
  city: { size: 12, weight: 600 },
  town: { size: 12, weight: 600 },
  village: { size: 12, weight: 500 },
  district: { size: 12, weight: 500 },
  street: { size: 12, weight: 500 },
  shield: { size: 12, weight: 600 },
};

const ruler = document.createElement('canvas').getContext('2d')!;

export function fontOf(kind: TextKind): string {
  return `${TYPE[kind].weight} ${TYPE[kind].size}px "IBM Plex Sans Arabic", sans-serif`;
}

export function sizeOfText(kind: TextKind, text: string): Point {
  ruler.font = fontOf(kind);
  return point(Math.ceil(ruler.measureText(text).width), TYPE[kind].size + 4);
}
