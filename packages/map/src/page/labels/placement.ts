import { bounds, point, type Bounds, type Point } from 'leaflet';
import type { Label } from './label';

const MARGIN = 3;
const DOT_SIZE = point(2, 2);

function boxAround(centre: Point, size: Point): Bounds {
  const reach = size.divideBy(2).add([MARGIN, MARGIN]);
  return bounds(centre.subtract(reach), centre.add(reach));
}

/** A slanted name is a chain of squares, as one box around it would claim far too much. */
function footprint({ centre, size, angle, dot }: Label): Bounds[] {
  if (dot) return [boxAround(centre, size), boxAround(dot, DOT_SIZE)];
  if (angle === undefined) return [boxAround(centre, size)];
  const count = Math.ceil(size.x / size.y);
  const step = point(Math.cos(angle), Math.sin(angle)).multiplyBy(size.x / count);
  return Array.from({ length: count }, (_, index) =>
    boxAround(centre.add(step.multiplyBy(index - (count - 1) / 2)), point(size.y, size.y)),
  );
}

function repeats(label: Label, other: Label): boolean {
  return (
    label.text === other.text &&
    label.kind === other.kind &&
    label.centre.distanceTo(other.centre) < label.spacing
  );
}

/** Keeps each label that lies wholly in the area, clear of the obstacles and of those before it. */
export function place(candidates: Label[], area: Bounds, obstacles: Bounds[]): Label[] {
  const placed: Label[] = [];
  const taken = [...obstacles];
  const isFree = (box: Bounds): boolean =>
    area.contains(box) && !taken.some((other) => other.overlaps(box));

  for (const label of candidates) {
    if (placed.some((other) => repeats(label, other))) continue;
    const boxes = footprint(label);
    if (!boxes.every(isFree)) continue;
    placed.push(label);
    taken.push(...boxes);
  }
  return placed;
}
