import 'leaflet/dist/leaflet.css';
import { send } from './bridge';

send({ type: 'ready' });
