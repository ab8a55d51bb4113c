import { radians, times, type Point } from './outlines';
import { add, type Vector } from './vectors';

export interface Finish {
  colour: string;
  /** Unlit colours are drawn as given: lamps, displays and shadows. */
  surface?: 'glass' | 'metal' | 'unlit';
  opacity?: number;
}
export type Material = string | Finish;

export interface Shape extends Finish {
  /**
   * A facet is one side of a solid and a decal is painted on it. A turned shape is round about the
   * line from its first point to its last. Wires are flat lines and tubes are shaded ones.
   */
  kind: 'facet' | 'decal' | 'turned' | 'wire' | 'tube' | 'mist';
  points: Vector[];
  thickness?: number;
}

/** Shapes in painting order. Nothing sorts by depth, so list the farthest parts first. */
export type Model = Shape[];

/** Places a flat drawing in space. `lift` is the distance out of the surface. */
export type Plane = (point: Point, lift?: number) => Vector;

export function side(z: number): Plane {
  return ([x, y], lift = 0) => [x, y, z + lift];
}

export function front(x: number): Plane {
  return ([across, y], lift = 0) => [x + lift, y, -across];
}

export function rear(x: number): Plane {
  return ([across, y], lift = 0) => [x - lift, y, across];
}

export function level(y: number): Plane {
  return ([x, away], lift = 0) => [x, y + lift, -away];
}

/** The same surface with another origin and unit, so that one drawing fits many places. */
export function inset(plane: Plane, [left, bottom]: Point, scale = 1, raise = 0): Plane {
  return ([x, y], lift = 0) => plane([left + x * scale, bottom + y * scale], raise + lift * scale);
}

export function raised(plane: Plane, raise: number): Plane {
  return inset(plane, [0, 0], 1, raise);
}

export function unlit(colour: string, opacity = 1): Finish {
  return { colour, surface: 'unlit', opacity };
}

export function metal(colour: string): Finish {
  return { colour, surface: 'metal' };
}

export function glass(colour: string): Finish {
  return { colour, surface: 'glass' };
}

export function group(...parts: Model[]): Model {
  return parts.flat();
}

export function repeat(count: number, make: (index: number) => Model): Model {
  return times(count, make).flat();
}

/** Makes a part twice, for -1 and then for 1. */
export function pair(make: (sign: number) => Model): Model {
  return [-1, 1].flatMap(make);
}

function warp(model: Model, place: (point: Vector) => Vector): Model {
  return model.map((shape) => ({ ...shape, points: shape.points.map(place) }));
}

/** Turns a model about the upright axis, then moves it. */
export function move(model: Model, offset: Vector, degrees = 0): Model {
  const [sin, cos] = [Math.sin(radians(degrees)), Math.cos(radians(degrees))];
  return warp(model, ([x, y, z]) => add([x * cos + z * sin, y, z * cos - x * sin], offset));
}
