import type { Language } from '@qaris/market';
import { DomUtil, type Map as LeafletMap } from 'leaflet';
import { MAX_ZOOM, MIN_ZOOM } from './extent';
import minusIcon from './icons/minus.svg';
import plusIcon from './icons/plus.svg';
import { ATTRIBUTION, WORDS } from './words';
import './controls.css';

/** Buttons in place of Leaflet's controls, which are links, so nothing here can navigate. */
export class Controls {
  private readonly zoom = DomUtil.create('div', 'zoom', document.body);
  private readonly zoomIn = DomUtil.create('button', '', this.zoom);
  private readonly zoomOut = DomUtil.create('button', '', this.zoom);
  private readonly attribution = DomUtil.create('button', 'attribution', document.body);
  private readonly credit = DomUtil.create('span', '', this.attribution);

  /** The parts that hide the map under them. */
  readonly covers: Element[] = [this.zoom, this.credit];

  constructor(map: LeafletMap, onAttribution: () => void) {
    this.zoomIn.innerHTML = plusIcon;
    this.zoomOut.innerHTML = minusIcon;
    this.zoomIn.addEventListener('click', () => map.zoomIn());
    this.zoomOut.addEventListener('click', () => map.zoomOut());
    map.on('zoomend', () => {
      this.zoomIn.disabled = map.getZoom() >= MAX_ZOOM;
      this.zoomOut.disabled = map.getZoom() <= MIN_ZOOM;
    });

    this.credit.textContent = ATTRIBUTION;
    this.credit.lang = 'en';
    this.credit.dir = 'ltr';
    this.attribution.addEventListener('click', onAttribution);
  }

  setLanguage(language: Language): void {
    this.zoomIn.setAttribute('aria-label', WORDS.zoomIn[language]);
    this.zoomOut.setAttribute('aria-label', WORDS.zoomOut[language]);
  }
}
