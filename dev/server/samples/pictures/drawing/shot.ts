import type { Viewpoint } from './camera';
import type { Model } from './model';

export interface Shot extends Viewpoint {
  /** Farthest first. Each casts its own shadow. */
  objects: Model[];
  /** The part to fill the frame with, for a close-up. */
  focus?: Model;
}
