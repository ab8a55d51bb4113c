import { PAINTS, type PaintName } from './drawing/colours';
import type { Shot } from './drawing/shot';
import { looseNoseUnit, looseTrailerUnit } from './goods/cooling-units';
import { coldRoom, insulatedBox, reeferContainer, warehouse } from './goods/enclosures';
import { controller, logger } from './goods/instruments';
import { axialFan, compressor, condenserCoil } from './goods/machine-parts';
import { controlBoard, doorHardware, filters, refrigerant } from './goods/small-parts';
import { coolBoxes, crates, pallets } from './goods/supplies';
import type { OutdoorScene, Scene } from './scenes';
import type { VehicleType } from './vehicles/dimensions';
import type { Livery } from './vehicles/livery';
import { toolkit, tyreService, workshopVan } from './vehicles/roadside-help';
import { vehicleShot, type VehicleView } from './vehicles/vehicle';

const GOODS = {
  coolingUnit: looseNoseUnit,
  trailerUnit: looseTrailerUnit,
  insulatedBox,
  warehouse,
  compressor,
  condenserCoil,
  fan: axialFan,
  controlBoard,
  refrigerant,
  filters,
  doorHardware,
  crates,
  pallets,
  coolBoxes,
  workshopVan,
  tyreService,
  toolkit,
};

const GOODS_WITH_DISPLAY = { controller, logger, coldRoom, reeferContainer };

export interface VehiclePicture {
  subject: 'vehicle';
  type: VehicleType;
  view: VehicleView;
  /** Of the cab. */
  colour: PaintName;
  stripe: PaintName;
  livery: Livery;
  scene: OutdoorScene;
  /** Shows the other side. */
  mirrored?: boolean;
}

interface GoodsPicture {
  subject: keyof typeof GOODS;
  colour: PaintName;
  scene: Scene;
  mirrored?: boolean;
}

interface DisplayPicture {
  subject: keyof typeof GOODS_WITH_DISPLAY;
  colour: PaintName;
  scene: Scene;
  celsius: number;
  /** Digits would read backwards. */
  mirrored?: never;
}

export type Picture = VehiclePicture | GoodsPicture | DisplayPicture;

export function shotFor(picture: Picture): Shot {
  const colour = PAINTS[picture.colour];
  if (picture.subject === 'vehicle') {
    return vehicleShot({ ...picture, colour, stripe: PAINTS[picture.stripe] }, picture.view);
  }
  if ('celsius' in picture) return GOODS_WITH_DISPLAY[picture.subject](colour, picture.celsius);
  return GOODS[picture.subject](colour);
}
