import { group, level, repeat, unlit, type Model } from './model';
import { circle, convexHull } from './outlines';
import { decal } from './solids';
import { boundsOf } from './vectors';

/** What an object casts on the ground. Faint layers of growing size give it a soft edge. */
export function shadowOf(object: Model): Model {
  const solids = object.filter(({ kind }) => kind === 'facet' || kind === 'turned');
  // Neighbouring facets share their corners.
  const points = [...new Set(solids.flatMap((shape) => shape.points))];
  const [xs, ys, zs] = boundsOf(points);
  const softness = Math.min(xs[1] - xs[0], ys[1] * 2, zs[1] - zs[0]) * 0.028;
  const layers = (slant: number, opacity: number): Model => {
    const footprint = convexHull(points.map(([x, y, z]) => [x - y * slant, -z - y * slant * 0.6]));
    return repeat(6, (layer) => {
      const spread = footprint.flatMap((corner) => circle(corner, softness * layer, 12));
      return decal(level(0), convexHull(spread), unlit('#0a0f1c', opacity / (1 + layer * 0.4)));
    });
  };
  return group(layers(0.32, 0.08), layers(0, 0.2));
}
