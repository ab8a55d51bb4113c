import { spanOf, type Span } from './outlines';

/** A vehicle drives towards +x, y is up, and its near side faces +z. */
export type Vector = readonly [x: number, y: number, z: number];

export function add(a: Vector, b: Vector, factor = 1): Vector {
  return [a[0] + b[0] * factor, a[1] + b[1] * factor, a[2] + b[2] * factor];
}

export function blend(a: Vector, b: Vector, share: number): Vector {
  return add(a, add(b, a, -1), share);
}

export function dot(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function cross(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

/** Points to the side from which the polygon's corners run anticlockwise. */
export function normalOf(corners: Vector[]): Vector {
  const area = corners
    .map((corner, index) => cross(corners.at(index - 1)!, corner))
    .reduce((sum, part) => add(sum, part));
  return add([0, 0, 0], area, 1 / (Math.hypot(...area) || 1));
}

export function boundsOf(points: Vector[]): [x: Span, y: Span, z: Span] {
  const span = (axis: 0 | 1 | 2): Span => spanOf(points.map((point) => point[axis]));
  return [span(0), span(1), span(2)];
}
