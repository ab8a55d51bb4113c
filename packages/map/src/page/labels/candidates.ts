import type { Language } from '@qaris/market';
import type { Label } from './label';
import { cityLabels, fuelLabels, placeLabels } from './places';
import { shieldLabels, streetLabels } from './roads';
import type { View } from './view';

/** Where two labels overlap, the one from the earlier row stays. */
const SOURCES: { fromZoom: number; find: (view: View, language: Language) => Label[] }[] = [
  { fromZoom: 4, find: cityLabels },
  { fromZoom: 6, find: (view) => shieldLabels(view, 'motorway') },
  { fromZoom: 7, find: (view) => shieldLabels(view, 'trunk') },
  { fromZoom: 8, find: (view) => placeLabels(view, 'town') },
  { fromZoom: 8, find: (view) => shieldLabels(view, 'primary') },
  { fromZoom: 11, find: fuelLabels },
  { fromZoom: 11, find: (view) => streetLabels(view, 'motorway') },
  { fromZoom: 12, find: (view) => streetLabels(view, 'trunk') },
  { fromZoom: 9, find: (view) => placeLabels(view, 'village') },
  { fromZoom: 11, find: (view) => placeLabels(view, 'district') },
  { fromZoom: 13, find: (view) => streetLabels(view, 'primary') },
  { fromZoom: 11, find: (view) => shieldLabels(view, 'secondary') },
  { fromZoom: 14, find: (view) => streetLabels(view, 'secondary') },
];

/** Every label that the view could show, the most important first. */
export function candidatesIn(view: View, language: Language): Label[] {
  return SOURCES.filter(({ fromZoom }) => view.zoom >= fromZoom).flatMap(({ find }) =>
    find(view, language),
  );
}
