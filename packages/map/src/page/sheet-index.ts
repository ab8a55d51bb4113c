import GeoJSONVT from 'geojson-vt';
import { latLngBounds, type LatLngBounds } from 'leaflet';
import { unpack, type PackedFeature } from '../packing';
import type { Reach } from '../sheets';
import { MAX_ZOOM, TILE_BUFFER, TILE_UNITS } from './extent';

interface LazySheet {
  reach: LatLngBounds;
  json: string;
  index?: GeoJSONVT;
}

const layers = new Map<string, LazySheet[]>();

function readSheets(layer: string): LazySheet[] {
  const block = document.querySelector<HTMLScriptElement>(`#layer-${layer}`)!;
  block.remove();
  return block.text.split('\n').map((line) => {
    const [reach, json] = line.split('\t') as [string, string];
    const [west, south, east, north] = JSON.parse(reach) as Reach;
    return { reach: latLngBounds([south, west], [north, east]), json };
  });
}

function indexOf(json: string): GeoJSONVT {
  const features = unpack(JSON.parse(json) as PackedFeature[]);
  return new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: MAX_ZOOM, indexMaxZoom: 0, extent: TILE_UNITS, buffer: TILE_BUFFER },
  );
}

/** A sheet is parsed and indexed on first use, so a view waits only for what lies near it. */
export function indexesNear(layer: string, area: LatLngBounds): GeoJSONVT[] {
  const sheets = layers.get(layer) ?? readSheets(layer);
  layers.set(layer, sheets);
  return sheets
    .filter(({ reach }) => reach.intersects(area))
    .map((sheet) => (sheet.index ??= indexOf(sheet.json)));
}
