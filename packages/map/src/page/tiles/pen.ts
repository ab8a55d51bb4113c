import { TILE_SIZE, TILE_UNITS } from '../extent';
import type { Shape } from '../layers';

/** A tile's canvas, scaled to CSS pixels. */
export type Pen = CanvasRenderingContext2D;

const SCALE = TILE_SIZE / TILE_UNITS;

export function pathOf(shapes: Shape[]): Path2D {
  const path = new Path2D();
  for (const line of shapes.flatMap((shape) => shape.geometry)) {
    line.forEach(([x, y], index) => {
      if (index === 0) path.moveTo(x * SCALE, y * SCALE);
      else path.lineTo(x * SCALE, y * SCALE);
    });
  }
  return path;
}

export function fill(pen: Pen, path: Path2D, color: string): void {
  pen.fillStyle = color;
  pen.fill(path);
}

export function fillTile(pen: Pen, paint: string | CanvasGradient): void {
  pen.fillStyle = paint;
  pen.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
}

export function stroke(pen: Pen, path: Path2D, color: string, width: number): void {
  pen.strokeStyle = color;
  pen.lineWidth = width;
  pen.stroke(path);
}
