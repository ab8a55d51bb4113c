export type Point = readonly [x: number, y: number];
export type Outline = Point[];
export type Span = readonly [from: number, to: number];

export function times<Item>(count: number, make: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

/** A number from 0 to 1 that looks random but depends only on the seed. */
export function scatter(seed: number): number {
  const wave = Math.sin(seed * 127.1 + 3.7) * 43758.5453;
  return wave - Math.floor(wave);
}

export function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function spanOf(values: number[]): Span {
  return [Math.min(...values), Math.max(...values)];
}

export function extentOf(outline: Outline): [x: Span, y: Span] {
  return [spanOf(outline.map(([x]) => x)), spanOf(outline.map(([, y]) => y))];
}

export function along([from, to]: Span, share: number): number {
  return from + (to - from) * share;
}

export function polar([x, y]: Point, radius: number, degrees: number): Point {
  return [x + radius * Math.cos(radians(degrees)), y + radius * Math.sin(radians(degrees))];
}

export function arc(centre: Point, radius: number, degrees: Span, steps = 16): Outline {
  return times(steps + 1, (step) => polar(centre, radius, along(degrees, step / steps)));
}

export function circle(centre: Point, radius: number, sides = 36): Outline {
  return arc(centre, radius, [0, 360], sides).slice(1);
}

export function rect([left, right]: Span, [bottom, top]: Span, radius = 0): Outline {
  const corners = polyline(left, bottom, right, bottom, right, top, left, top);
  return radius ? rounded(corners, radius) : corners;
}

/** Reads x, y, x, y and so on, as SVG's `points` does. */
export function polyline(...coordinates: number[]): Outline {
  return times(coordinates.length / 2, (i) => [coordinates[2 * i]!, coordinates[2 * i + 1]!]);
}

export function rounded(outline: Outline, radius: number): Outline {
  return outline.flatMap((corner, index) => {
    const start = towards(corner, outline.at(index - 1)!, radius);
    const end = towards(corner, outline[(index + 1) % outline.length]!, radius);
    return [0, 1 / 3, 2 / 3, 1].map((share) =>
      between(between(start, corner, share), between(corner, end, share), share),
    );
  });
}

function between(a: Point, b: Point, share: number): Point {
  return [along([a[0], b[0]], share), along([a[1], b[1]], share)];
}

function towards(from: Point, to: Point, distance: number): Point {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  return between(from, to, Math.min(0.49, distance / length));
}

function turn(a: Point, b: Point, c: Point): number {
  return (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);
}

export function anticlockwise(outline: Outline): Outline {
  const area = outline.reduce((sum, point, i) => sum + turn([0, 0], outline.at(i - 1)!, point), 0);
  return area < 0 ? outline.toReversed() : outline;
}

export function convexHull(points: Point[]): Outline {
  const sorted = points.toSorted((a, b) => a[0] - b[0] || a[1] - b[1]);
  return [sorted, sorted.toReversed()].flatMap((sweep) => {
    const chain: Outline = [];
    for (const point of sweep) {
      while (chain.length > 1 && turn(chain.at(-2)!, chain.at(-1)!, point) <= 0) chain.pop();
      chain.push(point);
    }
    return chain.slice(0, -1);
  });
}
