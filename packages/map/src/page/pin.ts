import type { Point } from '@qaris/market';
import {
  circle,
  divIcon,
  DomEvent,
  marker,
  Util,
  type LatLng,
  type Map as LeafletMap,
} from 'leaflet';
import type { MapScene } from '../messages';
import { BOX } from './extent';
import pinIcon from './icons/pin.svg';
import { WORDS } from './words';
import './pin.css';

/** About a metre, which is finer than a pixel at the closest zoom. */
const DECIMALS = 5;

function within(value: number, min: number, max: number): number {
  return Util.formatNum(Math.min(Math.max(value, min), max), DECIMALS);
}

/** The widest views reach past the box, where a pin could not be zoomed in on. */
function pointInBox({ lat, lng }: LatLng): Point {
  return {
    lat: within(lat, BOX.getSouth(), BOX.getNorth()),
    lng: within(lng, BOX.getWest(), BOX.getEast()),
  };
}

function describe(element: Element, name: string): void {
  element.setAttribute('role', 'img');
  element.setAttribute('aria-label', name);
}

/** The pin or the approximate area, and the gestures that move it. */
export class Pin {
  private readonly marker = marker(BOX.getCenter(), {
    icon: divIcon({ html: pinIcon, className: 'pin', iconSize: [44, 48], iconAnchor: [22, 48] }),
    autoPan: true,
    keyboard: false,
  });
  private readonly area = circle(BOX.getCenter(), {
    radius: 0,
    className: 'area',
    interactive: false,
  });
  private isEditable = false;

  constructor(
    private readonly map: LeafletMap,
    onSet: (point: Point) => void,
  ) {
    map.on('click', ({ latlng }) => {
      if (this.isEditable && BOX.contains(latlng)) onSet(pointInBox(latlng));
    });
    // Unheard, a tap on the pin would reach the map and move the pin up to the finger.
    this.marker.on('click', DomEvent.stopPropagation);
    this.marker.on('dragend', () => onSet(pointInBox(this.marker.getLatLng())));
  }

  /** The parts that hide the map under them. */
  get covers(): Element[] {
    const shape = this.marker.getElement()?.querySelector('path');
    return shape ? [shape] : [];
  }

  show({ pin, radiusKm, isEditable, language }: MapScene): void {
    this.isEditable = isEditable;
    // The first half of a double tap would move the pin.
    this.map.doubleClickZoom[isEditable ? 'disable' : 'enable']();

    if (pin && radiusKm === undefined) {
      this.marker.setLatLng(pin).addTo(this.map);
      this.marker.dragging![isEditable ? 'enable' : 'disable']();
      describe(this.marker.getElement()!, WORDS.pin[language]);
    } else {
      this.marker.remove();
    }

    if (pin && radiusKm !== undefined) {
      this.area.setRadius(radiusKm * 1000);
      this.area.setLatLng(pin).addTo(this.map);
      describe(this.area.getElement()!, WORDS.area[language]);
    } else {
      this.area.remove();
    }
  }
}
