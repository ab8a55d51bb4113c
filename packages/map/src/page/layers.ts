import type { GeoJSON } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { MAX_ZOOM } from './extent';

/** The side of a tile in the units of its features. */
export const TILE_UNITS = 4096;

export type Vertex = [x: number, y: number];
export type RoadClass = 'motorway' | 'trunk' | 'primary' | 'secondary' | 'tertiary';
export type PlaceClass = 'town' | 'village' | 'district';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface Shape {
  geometry: Vertex[][];
}

export interface Road extends Shape {
  tags: { class: RoadClass; name?: string; ref?: string };
}

interface FeatureOf {
  land: Shape;
  regions: Shape;
  urban: Shape;
  border: Shape;
  'roads-main': Road;
  'roads-secondary': Road;
  'roads-tertiary': Road;
  fuel: { geometry: Vertex[] };
  places: { geometry: [Vertex]; tags: { class: PlaceClass; name: string } };
}

type LayerName = keyof FeatureOf;

const indexes = new Map<LayerName, GeoJSONVT>();

/** Parsed on first use, so a view never waits for layers that it does not show. */
function indexOf(name: LayerName): GeoJSONVT {
  let index = indexes.get(name);
  if (!index) {
    const block = document.querySelector<HTMLScriptElement>(`#layer-${name}`)!;
    const data = JSON.parse(block.text) as GeoJSON;
    block.remove();
    index = new GeoJSONVT(data, {
      maxZoom: MAX_ZOOM,
      indexMaxZoom: 0,
      extent: TILE_UNITS,
      buffer: 128,
    });
    indexes.set(name, index);
  }
  return index;
}

export function featuresIn<Name extends LayerName>(name: Name, tile: Tile): FeatureOf[Name][] {
  const features: unknown[] = indexOf(name).getTile(tile.z, tile.x, tile.y)?.features ?? [];
  return features as FeatureOf[Name][];
}

export function roadsIn(roadClass: RoadClass, tile: Tile): Road[] {
  const isMinor = roadClass === 'secondary' || roadClass === 'tertiary';
  const roads = featuresIn(isMinor ? `roads-${roadClass}` : 'roads-main', tile);
  return roads.filter((road) => road.tags.class === roadClass);
}
