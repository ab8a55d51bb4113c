import { PANEL, tone } from '../drawing/colours';
import { group, inset, type Model, type Plane } from '../drawing/model';
import { along, polyline, times, type Outline, type Point, type Span } from '../drawing/outlines';
import { decal, patch } from '../drawing/solids';
import { snowflake } from '../goods/fittings';

export type Livery = 'band' | 'wave' | 'slash' | 'solid';

export interface Decoration {
  livery: Livery;
  stripe: string;
}

function wave(height: number, phase: number): Outline {
  const crest = times(21, (step): Point => [
    step / 20,
    height - step * 0.011 + Math.sin(step * 0.3 + phase) * 0.09,
  ]);
  return [...crest, [1, 0], [0, 0]];
}

function slash(left: number, width: number): Outline {
  return polyline(left, 0, left + width, 0, left + width + 0.2, 1, left + 0.2, 1);
}

/** Each draws on a panel that is 1 by 1. */
const PATTERNS: Record<Livery, (panel: Plane, stripe: string, tint: string) => Model> = {
  band: (panel, stripe, tint) =>
    group(patch(panel, [0, 1], [0.12, 0.28], stripe), patch(panel, [0, 1], [0.31, 0.35], tint)),
  wave: (panel, stripe, tint) =>
    group(decal(panel, wave(0.46, 1.2), tint), decal(panel, wave(0.36, 0.4), stripe)),
  slash: (panel, stripe, tint) =>
    group(
      decal(panel, polyline(0, 0, 0.2, 0, 0.4, 1, 0, 1), stripe),
      decal(panel, slash(0.23, 0.08), tint),
      decal(panel, slash(0.34, 0.025), stripe),
    ),
  solid: (panel, stripe, tint) =>
    group(patch(panel, [0, 1], [0, 1], stripe), decal(panel, wave(0.34, 1.2), tint)),
};

export function paintwork(wall: Plane, x: Span, y: Span, { livery, stripe }: Decoration): Model {
  const spot = ([across, up]: Point): Point => [along(x, across), along(y, up)];
  const emblem = inset(wall, spot([0.72, 0.64]), (y[1] - y[0]) * 0.23);
  return group(
    PATTERNS[livery]((point) => wall(spot(point)), stripe, tone(stripe, 0.5)),
    snowflake(emblem, livery === 'solid' ? PANEL : stripe),
  );
}
