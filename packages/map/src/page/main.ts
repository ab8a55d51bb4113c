import 'leaflet/dist/leaflet.css';
import { onScene, send } from './bridge';
import { MapView } from './map-view';
import './fonts.css';
import './page.css';

let view: MapView | undefined;

onScene((scene) => {
  if (view) view.update(scene);
  else view = new MapView(scene, send);
});

// Labels are measured before they are placed, so the typeface has to be there first.
const fonts = Array.from(document.fonts, (font) => font.load());
void Promise.allSettled(fonts).then(() => send({ type: 'ready' }));
