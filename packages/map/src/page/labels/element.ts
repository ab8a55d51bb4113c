import { DomUtil } from 'leaflet';
import fuelIcon from '../icons/fuel.svg';
import { fontOf, type Label } from './label';
import './labels.css';

export function labelElement({ kind, text, centre, angle, dot }: Label): HTMLElement {
  const element = DomUtil.create('div', `label ${kind}`);
  if (kind === 'fuel') {
    element.innerHTML = fuelIcon;
    element.setAttribute('role', 'img');
    element.setAttribute('aria-label', text);
    return element;
  }

  // Names are unreviewed contributor text, so they never go in as HTML.
  element.textContent = text;
  element.dir = 'auto';
  element.style.font = fontOf(kind);
  if (angle !== undefined) element.style.transform = `rotate(${angle}rad)`;
  if (dot) {
    const { x, y } = dot.subtract(centre);
    DomUtil.create('span', 'dot', element).style.transform = `translate(${x}px, ${y}px)`;
  }
  return element;
}
