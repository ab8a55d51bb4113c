import type { Model } from './model';
import { along, radians, spanOf, type Point } from './outlines';
import { HEIGHT, WIDTH } from './svg';
import { add, blend, boundsOf, cross, dot, type Vector } from './vectors';

export interface Viewpoint {
  /** Degrees round from the near side: 90 faces the front and -90 the rear. */
  yaw: number;
  /** Degrees above the middle of the subject. */
  pitch: number;
  /** The pixels that the subject may fill. The default survives a square crop. */
  frame?: Point;
}

export interface Camera {
  eye: Vector;
  facesRear: boolean;
  horizon: number;
  project: (point: Vector) => Point;
  pixelsPerUnit: (at: Vector) => number;
  /** Cuts off whatever part of a polygon is behind the lens. */
  clip: (corners: Vector[]) => Vector[];
}

const NEAREST_DEPTH = 0.3;
const DISTANCE_IN_DIAGONALS = 1.75;

/** A camera that centres `subject` and zooms until it fills the frame. */
export function aimAt(subject: Model, { yaw, pitch, frame = [830, 660] }: Viewpoint): Camera {
  const points = subject.flatMap((shape) => shape.points);
  const [xs, ys, zs] = boundsOf(points);
  const diagonal = Math.hypot(xs[1] - xs[0], ys[1] - ys[0], zs[1] - zs[0]);
  const [turn, tilt] = [radians(yaw), radians(pitch)];
  const back: Vector = [
    Math.sin(turn) * Math.cos(tilt),
    Math.sin(tilt),
    Math.cos(turn) * Math.cos(tilt),
  ];
  const right: Vector = [Math.cos(turn), 0, -Math.sin(turn)];
  const down = cross(right, back);
  const middle: Vector = [along(xs, 0.5), along(ys, 0.5), along(zs, 0.5)];
  const eye = add(middle, back, diagonal * DISTANCE_IN_DIAGONALS);

  const depth = (point: Vector): number => dot(eye, back) - dot(point, back);
  const onFilm = (point: Vector, axis: Vector): number =>
    (dot(point, axis) - dot(eye, axis)) / depth(point);

  const across = spanOf(points.map((point) => onFilm(point, right)));
  const upright = spanOf(points.map((point) => onFilm(point, down)));
  const zoom = Math.min(frame[0] / (across[1] - across[0]), frame[1] / (upright[1] - upright[0]));
  const centreX = WIDTH / 2 - along(across, 0.5) * zoom;
  const centreY = HEIGHT * 0.52 - along(upright, 0.5) * zoom;

  return {
    eye,
    facesRear: yaw < 0,
    horizon: Math.round(centreY - Math.tan(tilt) * zoom),
    project: (point) => [
      centreX + onFilm(point, right) * zoom,
      centreY + onFilm(point, down) * zoom,
    ],
    pixelsPerUnit: (point) => zoom / depth(point),
    clip: (corners) =>
      corners.flatMap((corner, index) => {
        const previous = corners.at(index - 1)!;
        const [from, to] = [depth(previous) - NEAREST_DEPTH, depth(corner) - NEAREST_DEPTH];
        const crossing = from * to < 0 ? [blend(previous, corner, from / (from - to))] : [];
        return to < 0 ? crossing : [...crossing, corner];
      }),
  };
}
