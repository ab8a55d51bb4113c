import type { Point } from 'leaflet';

export interface Stretch {
  centre: Point;
  /** Radians, within a quarter turn of level so that text is never upside down. */
  angle: number;
}

const STEP = 12;
/** The least that a stretch's chord may be of its length. */
const STRAIGHTNESS = 0.99;

/** Evenly spaced points along a line. */
export function stepsAlong(line: Point[]): Point[] {
  const steps: Point[] = [];
  let ahead = STEP / 2;
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1]!;
    const to = line[index]!;
    const length = from.distanceTo(to);
    for (; ahead < length; ahead += STEP) {
      steps.push(from.add(to.subtract(from).multiplyBy(ahead / length)));
    }
    ahead -= length;
  }
  return steps;
}

/** The places where straight text of this length stays on the line. */
export function straightStretches(line: Point[], length: number): Stretch[] {
  const steps = stepsAlong(line);
  const span = Math.ceil(length / STEP);
  return steps.flatMap((start, index) => {
    const end = steps[index + span];
    if (!end || start.distanceTo(end) < span * STEP * STRAIGHTNESS) return [];
    const angle = Math.atan((end.y - start.y) / (end.x - start.x));
    return { centre: start.add(end).divideBy(2), angle };
  });
}
