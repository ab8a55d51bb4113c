import type { Feature, GeoJsonProperties, Geometry, Position } from 'geojson';

/** The data has four decimals, so whole steps of this size lose nothing. */
const STEPS_PER_DEGREE = 10_000;

/** A feature of one point, line or polygon. Only a polygon has more than one ring. */
export interface Part {
  type: 'Point' | 'LineString' | 'Polygon';
  properties: GeoJsonProperties;
  rings: Position[][];
}

/** Parts that are alike. A ring is a flat list of steps, each from the position before. */
export type PackedFeature = [
  type: Part['type'],
  properties: GeoJsonProperties,
  parts: number[][][],
];

function packRing(ring: Position[]): number[] {
  const steps: number[] = [];
  let [lastX, lastY] = [0, 0];
  for (const position of ring) {
    const x = Math.round(position[0]! * STEPS_PER_DEGREE);
    const y = Math.round(position[1]! * STEPS_PER_DEGREE);
    steps.push(x - lastX, y - lastY);
    lastX = x;
    lastY = y;
  }
  return steps;
}

function unpackRing(steps: number[]): Position[] {
  const ring: Position[] = [];
  for (let index = 0, x = 0, y = 0; index < steps.length; index += 2) {
    x += steps[index]!;
    y += steps[index + 1]!;
    ring.push([x / STEPS_PER_DEGREE, y / STEPS_PER_DEGREE]);
  }
  return ring;
}

/** Steps take about half the text of coordinates, and the web view reads all of it on opening. */
export function pack(parts: Part[]): PackedFeature[] {
  const features = new Map<GeoJsonProperties, PackedFeature>();
  for (const { type, properties, rings } of parts) {
    const feature = features.get(properties) ?? [type, properties, []];
    feature[2].push(rings.map(packRing));
    features.set(properties, feature);
  }
  return [...features.values()];
}

function geometryOf(type: Part['type'], parts: Position[][][]): Geometry {
  switch (type) {
    case 'Point':
      return { type: 'MultiPoint', coordinates: parts.flat(2) };
    case 'LineString':
      return { type: 'MultiLineString', coordinates: parts.flat() };
    case 'Polygon':
      return { type: 'MultiPolygon', coordinates: parts };
  }
}

export function unpack(features: PackedFeature[]): Feature[] {
  return features.map(([type, properties, packed]) => {
    const parts = packed.map((rings) => rings.map(unpackRing));
    return { type: 'Feature', properties, geometry: geometryOf(type, parts) };
  });
}
