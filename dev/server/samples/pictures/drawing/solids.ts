import { group, raised, side, type Material, type Model, type Plane, type Shape } from './model';
import {
  along,
  anticlockwise,
  circle,
  extentOf,
  polar,
  rect,
  spanOf,
  type Outline,
  type Point,
  type Span,
} from './outlines';
import { add, blend, type Vector } from './vectors';

function shape(kind: Shape['kind'], points: Vector[], material: Material): Shape {
  return { kind, points, ...(typeof material === 'string' ? { colour: material } : material) };
}

function place(plane: Plane, outline: Outline, lift = 0): Vector[] {
  return outline.map((point) => plane(point, lift));
}

export function decal(plane: Plane, outline: Outline, material: Material): Model {
  return [shape('decal', place(plane, anticlockwise(outline)), material)];
}

export function patch(plane: Plane, x: Span, y: Span, material: Material, radius = 0): Model {
  return decal(plane, rect(x, y, radius), material);
}

export function line(points: Vector[], thickness: number, material: Material): Model {
  return [{ ...shape('wire', points, material), thickness }];
}

/** A line on a plane. Its thickness is in the plane's own unit. */
export function wire(plane: Plane, run: Outline, thickness: number, material: Material): Model {
  const unit = Math.hypot(...add(plane([0.01, 0]), plane([0, 0]), -1)) * 100;
  return line(place(plane, run), thickness * unit, material);
}

export function loop(plane: Plane, outline: Outline, thickness: number, material: Material): Model {
  return wire(plane, [...outline, outline[0]!], thickness, material);
}

export function tube(points: Vector[], thickness: number, colour: string): Model {
  return [{ ...shape('tube', points, colour), thickness }];
}

/** A tube whose corners are cut until it curves. */
export function hose(points: Vector[], thickness: number, colour: string): Model {
  const cut = (run: Vector[]): Vector[] => [
    run[0]!,
    ...run.slice(1).flatMap((to, i) => [blend(run[i]!, to, 0.25), blend(run[i]!, to, 0.75)]),
    run.at(-1)!,
  ];
  return tube(cut(cut(cut(points))), thickness, colour);
}

export function mist(centre: Vector, thickness: number, material: Material): Model {
  return [{ ...shape('mist', [centre], material), thickness }];
}

function shrink(outline: Outline, margin: number): Outline {
  const [xs, ys] = extentOf(outline);
  const squeeze = (value: number, [from, to]: Span): number =>
    along([from + margin, to - margin], (value - from) / (to - from));
  return outline.map(([x, y]) => [squeeze(x, xs), squeeze(y, ys)]);
}

/** Raises an outline out of a plane. `bevel` rounds the edge of the raised face. */
export function extrude(
  plane: Plane,
  outline: Outline,
  depth: number,
  material: Material,
  bevel = 0,
): Model {
  const base = anticlockwise(outline);
  // Rendering time grows with the number of facets, so only a broad bevel gets many.
  const bevelAngles = bevel > 0.1 ? [0, 30, 60, 90] : [0, 45, 90];
  const shoulder = (bevel ? bevelAngles : [0]).map((degrees) => {
    const [out, lift] = polar([0, depth - bevel], bevel, degrees);
    return place(plane, shrink(base, bevel - out), lift);
  });
  const rings = [place(plane, base), ...shoulder];
  const walls = shoulder.flatMap((upper, ring) =>
    rings[ring]!.map((corner, i, lower) => [lower.at(i - 1)!, corner, upper[i]!, upper.at(i - 1)!]),
  );
  const facets = [rings[0]!.toReversed(), ...walls, rings.at(-1)!];
  return facets.map((corners) => shape('facet', corners, material));
}

export function block(x: Span, y: Span, z: Span, material: Material, radius = 0): Model {
  const [far, near] = spanOf([...z]);
  return extrude(side(far), rect(x, y, radius), near - far, material, radius * 0.6);
}

/** A convex solid as a lathe would make it. Each point of `profile` is a radius and a lift. */
export function turned(plane: Plane, centre: Point, profile: Outline, colour: string): Model {
  const rings = profile.flatMap(([radius, lift]) => place(plane, circle(centre, radius), lift));
  const [endRadius, endLift] = profile.at(-1)!;
  return group(
    [shape('turned', [plane(centre, profile[0]![1]), ...rings, plane(centre, endLift)], colour)],
    decal(raised(plane, endLift), circle(centre, endRadius), colour),
  );
}

export function cylinder(
  plane: Plane,
  centre: Point,
  radius: number,
  lifts: Span,
  colour: string,
): Model {
  return turned(
    plane,
    centre,
    lifts.map((lift) => [radius, lift]),
    colour,
  );
}
