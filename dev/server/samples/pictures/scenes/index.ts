import type { Camera } from '../drawing/camera';
import { INDOORS, type IndoorScene } from './indoors';
import { outdoors, type OutdoorScene } from './outdoors';

export type { OutdoorScene };
export type Scene = IndoorScene | OutdoorScene;

function isIndoors(scene: Scene): scene is IndoorScene {
  return scene in INDOORS;
}

export function backdrop(scene: Scene, camera: Camera): string {
  return isIndoors(scene) ? INDOORS[scene]() : outdoors(scene, camera);
}
