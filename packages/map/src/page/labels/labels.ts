import type { Language } from '@qaris/market';
import { divIcon, marker, type Bounds, type Map as LeafletMap, type Marker } from 'leaflet';
import { candidatesIn } from './candidates';
import { labelElement } from './element';
import type { Label } from './label';
import { place } from './placement';

/** Labels are elements above the tiles, so no tile's edge cuts one and a pinch does not blur it. */
export class Labels {
  private readonly markers = new Map<Label, Marker>();
  private drawnFor?: { zoom: number; language: Language };

  constructor(private readonly map: LeafletMap) {
    map.createPane('labels');
  }

  draw(language: Language, obstacles: Bounds[]): void {
    const zoom = this.map.getZoom();
    const area = this.map.getPixelBounds();
    const isSameLayout = this.drawnFor?.zoom === zoom && this.drawnFor.language === language;
    this.drawnFor = { zoom, language };

    // Those on show go first, so that nothing jumps after a drag.
    const shown = isSameLayout ? this.markers.keys() : [];
    const placed = place([...shown, ...candidatesIn({ area, zoom }, language)], area, obstacles);

    for (const [label, itsMarker] of this.markers) {
      if (placed.includes(label)) continue;
      itsMarker.remove();
      this.markers.delete(label);
    }
    for (const label of placed) {
      if (!this.markers.has(label)) this.markers.set(label, this.addMarker(label));
    }
  }

  private addMarker(label: Label): Marker {
    return marker(this.map.unproject(label.centre), {
      icon: divIcon({ html: labelElement(label), iconSize: label.size, className: '' }),
      pane: 'labels',
      interactive: false,
      keyboard: false,
    }).addTo(this.map);
  }
}
