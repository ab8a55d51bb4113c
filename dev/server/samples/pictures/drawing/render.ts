import type { Camera } from './camera';
import { mix, tone } from './colours';
import type { Model, Shape } from './model';
import { convexHull, extentOf, spanOf, type Outline, type Point } from './outlines';
import {
  fade,
  flat,
  haze,
  HEIGHT,
  lines,
  polygons,
  sweep,
  tile,
  WIDTH,
  type Ink,
  type Stop,
} from './svg';
import { add, dot, normalOf, type Vector } from './vectors';

const SKY_REFLECTION = '#cfe8fa';
/** Below this many pixels, a gradient costs time and looks no different from a flat colour. */
const SMALLEST_GRADIENT = 26;

function stopsOf(offsets: number[], colours: string[]): Stop[] {
  return offsets.map((offset, index) => [offset, colours[index]!]);
}

function lit(colour: string, normal: Vector, camera: Camera): string {
  // The sun stays on the photographer's side, whichever end of the subject is shown.
  const end = camera.facesRear ? -1 : 1;
  const diffuse = dot(normal, [0.28 * end, 0.76, 0.58]);
  const glint = Math.max(0, dot(normal, [0.62 * end, 0.3, 0.72])) ** 14;
  return tone(tone(colour, (diffuse - 0.56) * 0.5), glint * 0.6);
}

function inkFor(shape: Shape, normal: Vector, outline: Outline, camera: Camera): Ink {
  if (shape.surface === 'unlit') return flat(shape.colour);
  const [[left, right], [top, bottom]] = extentOf(outline);
  if (shape.surface === 'glass') {
    const streaks = [0.5, 0.24, 0.46, 0.3, 0.12, 0].map((share) =>
      mix(shape.colour, SKY_REFLECTION, share),
    );
    return sweep([left, top], [right, bottom], stopsOf([0, 0.36, 0.37, 0.54, 0.55, 1], streaks));
  }
  const colour = lit(shape.colour, normal, camera);
  const dimmedAt = (y: number): string =>
    tone(colour, 0.1 - 0.34 * Math.min(1, Math.max(0, y / HEIGHT)) ** 2);
  const extent = shape.surface === 'metal' ? right - left : (bottom - top) / 3;
  if (extent < SMALLEST_GRADIENT) return flat(dimmedAt((top + bottom) / 2));
  if (shape.surface !== 'metal') return fade(dimmedAt(top), dimmedAt(bottom));
  const sheen = [0.1, 0.55, -0.22, 0.1].map((amount) => tone(colour, amount));
  return sweep([left, top], [right, bottom], stopsOf([0, 0.3, 0.7, 1], sheen));
}

function isWorthDrawing(outline: Outline): boolean {
  const [[left, right], [top, bottom]] = extentOf(outline);
  const isInFrame = right > 0 && left < WIDTH && bottom > 0 && top < HEIGHT;
  return isInFrame && Math.max(right - left, bottom - top) > 2;
}

function renderPolygon(shape: Shape, camera: Camera): string {
  const normal = normalOf(shape.points);
  if (dot(normal, add(camera.eye, shape.points[0]!, -1)) <= 0) return '';
  const outline = camera.clip(shape.points).map(camera.project);
  if (!isWorthDrawing(outline)) return '';
  const ink = inkFor(shape, normal, outline, camera);
  return shape.kind === 'facet' ? tile(outline, ink) : polygons([outline], ink, shape.opacity);
}

function renderTurned({ points, colour }: Shape, camera: Camera): string {
  const projected = points.map(camera.project);
  const [start, end] = [projected[0]!, projected.at(-1)!];
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]) + Math.PI / 2;
  // The highlight belongs at the upper left, whichever way the axis runs.
  const sign = Math.sign(Math.cos(angle) + Math.sin(angle));
  const [dx, dy] = [Math.cos(angle) * sign, Math.sin(angle) * sign];
  const outline = convexHull(projected);
  const [from, to] = spanOf(outline.map(([x, y]) => x * dx + y * dy));
  if (to - from < SMALLEST_GRADIENT) return polygons([outline], tone(colour, -0.3));
  const shades = [-0.18, 0.38, 0, -0.48, -0.3].map((amount) => tone(colour, amount));
  const stops = stopsOf([0, 0.24, 0.46, 0.88, 1], shades);
  return polygons([outline], sweep([from * dx, from * dy], [to * dx, to * dy], stops));
}

function pixelThickness({ points, thickness = 0 }: Shape, camera: Camera): number {
  return thickness * camera.pixelsPerUnit(points[0]!);
}

function renderWire(shape: Shape, camera: Camera): string {
  const run = shape.points.map(camera.project);
  return lines([run], shape.colour, pixelThickness(shape, camera), shape.opacity);
}

function renderTube(shape: Shape, camera: Camera): string {
  const width = pixelThickness(shape, camera);
  const run = shape.points.map(camera.project);
  const layer = (share: number, amount: number): string => {
    const shift = (width * (1 - share)) / 4;
    const shifted = run.map(([x, y]): Point => [x - shift, y - shift]);
    return lines([shifted], tone(shape.colour, amount), width * share);
  };
  return layer(1, -0.4) + layer(0.68, 0) + layer(0.2, 0.45);
}

function renderMist(shape: Shape, camera: Camera): string {
  const radius = pixelThickness(shape, camera);
  return haze(
    camera.project(shape.points[0]!),
    [radius, radius / 2],
    shape.colour,
    shape.opacity ?? 1,
  );
}

const RENDERERS: Record<Shape['kind'], (shape: Shape, camera: Camera) => string> = {
  facet: renderPolygon,
  decal: renderPolygon,
  turned: renderTurned,
  wire: renderWire,
  tube: renderTube,
  mist: renderMist,
};

/** The model as the camera sees it, in SVG. */
export function render(model: Model, camera: Camera): string {
  return model.map((shape) => RENDERERS[shape.kind](shape, camera)).join('');
}
