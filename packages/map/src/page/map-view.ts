import type { Point } from '@qaris/market';
import { bounds, DomUtil, Map as LeafletMap, type Bounds } from 'leaflet';
import type { MapEvent, MapScene } from '../messages';
import { Controls } from './controls';
import { BOX, MAX_ZOOM, MIN_ZOOM } from './extent';
import { Labels } from './labels/labels';
import { PALETTES } from './palette';
import { Pin } from './pin';
import { applyTheme } from './theme';
import { CanvasTiles } from './tiles/canvas-tiles';

const PIN_CLEARANCE = 64;

function isSamePoint(a: Point, b: Point | null): boolean {
  return a.lat === b?.lat && a.lng === b.lng;
}

/** Joins the map's parts and keeps them in step with the scene. */
export class MapView {
  private readonly map = new LeafletMap(DomUtil.create('div', 'map', document.body), {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: BOX,
    maxBoundsViscosity: 1,
    bounceAtZoomLimits: false,
    fadeAnimation: false,
    zoomControl: false,
    attributionControl: false,
  });
  private readonly labels = new Labels(this.map);
  private readonly controls = new Controls(this.map, () => this.send({ type: 'attribution' }));
  private readonly pin = new Pin(this.map, (point) => this.setPin(point));
  private readonly tiles: CanvasTiles;
  private isZooming = false;

  constructor(
    private scene: MapScene,
    private readonly send: (event: MapEvent) => void,
  ) {
    this.map.setView(scene.centre, scene.zoom);
    this.tiles = new CanvasTiles(PALETTES[scene.scheme]).addTo(this.map);
    this.map.on('zoomstart', () => (this.isZooming = true));
    this.map.on('zoomend', () => (this.isZooming = false));
    this.map.on('moveend', () => this.drawLabels());
    this.draw();
  }

  update(scene: MapScene): void {
    // Leaflet ignores a new view while it zooms.
    if (this.isZooming) {
      this.map.once('moveend', () => this.update(scene));
      return;
    }
    const last = this.scene;
    this.scene = scene;
    if (scene.zoom !== last.zoom || !isSamePoint(scene.centre, last.centre)) {
      this.map.setView(scene.centre, scene.zoom, { animate: false });
    } else if (scene.pin && !isSamePoint(scene.pin, last.pin)) {
      this.map.panInside(scene.pin, { padding: [PIN_CLEARANCE, PIN_CLEARANCE], animate: false });
    }
    this.draw();
  }

  private setPin(point: Point): void {
    this.scene = { ...this.scene, pin: point };
    this.send({ type: 'pin', point });
    this.draw();
  }

  private draw(): void {
    const { language, scheme } = this.scene;
    document.documentElement.lang = language;
    document.documentElement.dir = language === 'ar' ? 'rtl' : 'ltr';
    applyTheme(scheme);
    this.tiles.setPalette(PALETTES[scheme]);
    this.controls.setLanguage(language);
    this.pin.show(this.scene);
    this.drawLabels();
  }

  private drawLabels(): void {
    const covers = [...this.controls.covers, ...this.pin.covers];
    const obstacles = covers.map((element) => this.pixelsUnder(element));
    this.labels.draw(this.scene.language, obstacles);
  }

  private pixelsUnder(element: Element): Bounds {
    const corner = this.map.getPixelBounds().getTopLeft();
    const { left, top, right, bottom } = element.getBoundingClientRect();
    return bounds(corner.add([left, top]), corner.add([right, bottom]));
  }
}
