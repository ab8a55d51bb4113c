import { ALUMINIUM, CAVITY, PLASTIC, STEEL } from '../drawing/colours';
import { group, metal, pair, repeat, unlit, type Model, type Plane } from '../drawing/model';
import {
  along,
  circle,
  polar,
  polyline,
  rounded,
  scatter,
  times,
  type Point,
  type Span,
} from '../drawing/outlines';
import { decal, extrude, loop, patch, wire } from '../drawing/solids';

export const CENTRE: Point = [0, 0];

/** Fan blades of radius 1. */
export function blades(plane: Plane, count: number, colour: string): Model {
  return repeat(count, (blade) => {
    const corners = polyline(0.15, -20, 0.6, -8, 0.97, 14, 0.97, 58, 0.55, 44, 0.15, 45).map(
      ([radius, degrees]) => polar(CENTRE, radius, (degrees * 6 + blade * 360) / count),
    );
    return decal(plane, rounded(corners, 0.16), metal(colour));
  });
}

/** A wire guard of radius 1. */
export function guard(plane: Plane, rings: number, colour: string): Model {
  const thickness = 0.1 / rings;
  return group(
    repeat(rings, (ring) => loop(plane, circle(CENTRE, (ring + 1) / rings), thickness, colour)),
    repeat(4, (spoke) =>
      wire(
        plane,
        [polar(CENTRE, 1, spoke * 45), polar(CENTRE, -1, spoke * 45)],
        thickness * 1.4,
        colour,
      ),
    ),
  );
}

/** A guarded fan of radius 1, set into a panel. */
export function fanOpening(plane: Plane): Model {
  return group(
    decal(plane, circle(CENTRE, 1.06), CAVITY),
    blades(plane, 5, '#566170'),
    guard(plane, 4, STEEL),
    decal(plane, circle(CENTRE, 0.24), ALUMINIUM),
  );
}

export function louvres(plane: Plane, x: Span, y: Span, slats: number, colour = STEEL): Model {
  const pitch = (y[1] - y[0]) / slats;
  const width: Span = [along(x, 0.03), along(x, 0.97)];
  return group(
    patch(plane, x, y, CAVITY, pitch * 0.6),
    repeat(slats, (slat) =>
      patch(plane, width, [y[0] + pitch * (slat + 0.35), y[0] + pitch * (slat + 0.68)], colour),
    ),
  );
}

/** A snowflake of radius 1. */
export function snowflake(plane: Plane, colour: string): Model {
  const edge = polyline(0.09, 0.05, 0.5, 0.05, 0.74, 0.31, 0.81, 0.24, 0.63, 0.05, 1, 0.05);
  const arm = [...edge.map(([x, y]): Point => [x, -y]), ...edge.toReversed()];
  const arms = times(6, (i) =>
    arm.map(([x, y]) => polar(polar(CENTRE, x, 30 + i * 60), y, 120 + i * 60)),
  );
  return decal(plane, arms.flat(), colour);
}

export function bolt(plane: Plane, centre: Point, radius: number, colour = ALUMINIUM): Model {
  return extrude(plane, circle(centre, radius, 6), radius * 0.9, colour);
}

/** Makes a part at each corner of a rectangle that is centred on the origin. */
export function corners([x, y]: Point, make: (corner: Point) => Model): Model {
  return pair((row) => pair((column) => make([x * column, -y * row])));
}

/** A maker's label, 1 wide and 0.6 high, with bars where its words would be. */
export function label(plane: Plane, colour: string): Model {
  return group(
    patch(plane, [0, 1], [0, 0.6], unlit('#eef1f4'), 0.04),
    patch(plane, [0.06, 0.94], [0.44, 0.54], unlit(colour)),
    patch(plane, [0.06, 0.7], [0.33, 0.37], unlit(STEEL)),
    repeat(12, (bar) => {
      const left = 0.06 + bar * 0.074;
      return patch(plane, [left, left + 0.015 + scatter(bar) * 0.04], [0.07, 0.26], unlit(PLASTIC));
    }),
  );
}
