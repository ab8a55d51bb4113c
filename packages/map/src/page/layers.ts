import { CRS, latLngBounds, point, type LatLngBounds } from 'leaflet';
import { TILE_BUFFER, TILE_SIZE, TILE_UNITS } from './extent';
import { indexesNear } from './sheet-index';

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

function areaOf({ z, x, y }: Tile): LatLngBounds {
  const corners = [point(x, y), point(x + 1, y + 1)].map((corner) =>
    CRS.EPSG3857.pointToLatLng(corner.multiplyBy(TILE_SIZE), z),
  );
  return latLngBounds(corners).pad(TILE_BUFFER / TILE_UNITS);
}

export function featuresIn<Name extends LayerName>(name: Name, tile: Tile): FeatureOf[Name][] {
  const features: unknown[] = indexesNear(name, areaOf(tile)).flatMap(
    (index) => index.getTile(tile.z, tile.x, tile.y)?.features ?? [],
  );
  return features as FeatureOf[Name][];
}

export function roadsIn(roadClass: RoadClass, tile: Tile): Road[] {
  const isMinor = roadClass === 'secondary' || roadClass === 'tertiary';
  const roads = featuresIn(isMinor ? `roads-${roadClass}` : 'roads-main', tile);
  return roads.filter((road) => road.tags.class === roadClass);
}
