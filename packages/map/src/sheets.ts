import type { Feature, FeatureCollection } from 'geojson';
import { pack, type PackedFeature, type Part } from './packing';

export type Reach = [west: number, south: number, east: number, north: number];

/** A piece of a layer that the page can parse and index without the rest. */
export interface Sheet {
  reach: Reach;
  features: PackedFeature[];
}

function partsOf({ geometry, properties }: Feature): Part[] {
  switch (geometry.type) {
    case 'Point':
      return [{ type: 'Point', properties, rings: [[geometry.coordinates]] }];
    case 'MultiPoint':
      return geometry.coordinates.map((at) => ({ type: 'Point', properties, rings: [[at]] }));
    case 'LineString':
      return [{ type: 'LineString', properties, rings: [geometry.coordinates] }];
    case 'MultiLineString':
      return geometry.coordinates.map((line) => ({
        type: 'LineString',
        properties,
        rings: [line],
      }));
    case 'Polygon':
      return [{ type: 'Polygon', properties, rings: geometry.coordinates }];
    case 'MultiPolygon':
      return geometry.coordinates.map((rings) => ({ type: 'Polygon', properties, rings }));
    case 'GeometryCollection':
      throw new Error('A map layer cannot hold a GeometryCollection.');
  }
}

/** The part's bounding box, widened to whole degrees. */
function reachOf({ rings }: Part): Reach {
  const lngs = rings[0]!.map((position) => position[0]!);
  const lats = rings[0]!.map((position) => position[1]!);
  return [
    Math.floor(Math.min(...lngs)),
    Math.floor(Math.min(...lats)),
    Math.ceil(Math.max(...lngs)),
    Math.ceil(Math.max(...lats)),
  ];
}

/** Groups a layer's parts by the degrees that they span. No part is cut, so sheets have no seams. */
export function sheetsOf({ features }: FeatureCollection): Sheet[] {
  const groups = new Map<string, { reach: Reach; parts: Part[] }>();
  for (const part of features.flatMap(partsOf)) {
    const reach = reachOf(part);
    const key = reach.join();
    const group = groups.get(key) ?? { reach, parts: [] };
    group.parts.push(part);
    groups.set(key, group);
  }
  return Array.from(groups.values(), ({ reach, parts }) => ({ reach, features: pack(parts) }));
}
