import { CAVITY } from '../drawing/colours';
import { group, move, side, unlit, type Model } from '../drawing/model';
import { rect } from '../drawing/outlines';
import type { Shot } from '../drawing/shot';
import { loop, mist } from '../drawing/solids';
import { noseUnit, trailerUnit } from '../goods/cooling-units';
import { closedBody, interior, openBody, openDoors } from './body';
import { cab, cabShell } from './cab';
import { nearWheels, tailLights, undercarriage } from './chassis';
import { VEHICLE_SIZES, type VehicleType } from './dimensions';
import { paintwork, type Decoration } from './livery';

export type VehicleView = 'quarter' | 'front' | 'side' | 'rear' | 'unit';

export interface Vehicle extends Decoration {
  type: VehicleType;
  colour: string;
}

function mountedUnit({ type, stripe }: Vehicle): Model {
  const { body, unitWidth } = VEHICLE_SIZES[type];
  if (type === 'trailer') return move(trailerUnit(stripe), [body.x[1], 1.8, 0]);
  if (type === 'van') return move(noseUnit(unitWidth, stripe, 0.9), [-2.6, 2.2, 0.1]);
  return move(noseUnit(unitWidth, stripe), [body.x[1], body.y[1] - unitWidth * 0.36 - 0.1, 0]);
}

function vehicleFromAhead(vehicle: Vehicle): Model {
  const size = VEHICLE_SIZES[vehicle.type];
  const flank = side(size.cab.halfWidth);
  const unitAndCab = group(mountedUnit(vehicle), cab(size.cab, vehicle.colour));
  const bodywork =
    vehicle.type === 'van'
      ? group(
          unitAndCab,
          paintwork(flank, [-4.95, -2.2], [0.88, 2], vehicle),
          loop(flank, rect([-4.95, -2.2], [0.88, 2], 0.04), 0.014, unlit(CAVITY, 0.3)),
        )
      : group(closedBody(size.body, vehicle), unitAndCab);
  return group(undercarriage(size), bodywork, nearWheels(size));
}

function vehicleFromBehind(vehicle: Vehicle): Model {
  const size = VEHICLE_SIZES[vehicle.type];
  const { body } = size;
  const hold =
    vehicle.type === 'van'
      ? group(interior(body, 'chilled'), openDoors(body, 42))
      : openBody(body, vehicle, 'chilled');
  const coldAir = [-0.5, 0.4].flatMap((z) =>
    mist([body.x[0] - 0.2, body.y[0] + z * 0.1, z], 0.85, unlit('#eaf7ff', 0.6)),
  );
  return group(
    undercarriage(size),
    cabShell(size.cab, vehicle.colour),
    nearWheels(size),
    tailLights(size),
    hold,
    coldAir,
  );
}

export function vehicleShot(vehicle: Vehicle, view: VehicleView): Shot {
  if (view === 'rear') {
    const model = vehicleFromBehind(vehicle);
    const tail = VEHICLE_SIZES[vehicle.type].body.x[0];
    const focus = model.filter(({ points }) => points.every(([x]) => x < tail + 2.4));
    return {
      objects: [model],
      focus,
      yaw: vehicle.type === 'van' ? -85 : -68,
      pitch: 0,
      frame: [830, 700],
    };
  }
  const objects = [vehicleFromAhead(vehicle)];
  switch (view) {
    case 'quarter':
      // A longer vehicle is seen more nearly head on, so that it still fills a square.
      return {
        objects,
        yaw: { pickup: 42, van: 44, dyna: 44, lorry: 50, trailer: 60 }[vehicle.type],
        pitch: -0.6,
      };
    case 'front':
      return { objects, yaw: 68, pitch: -1 };
    case 'side':
      return { objects, yaw: 12, pitch: 0, frame: [1080, 660] };
    case 'unit': {
      const focus = mountedUnit(vehicle);
      if (vehicle.type === 'trailer') return { objects, focus, yaw: 24, pitch: 0 };
      // From above the cab, the unit hides the roof instead of the roof hiding the unit.
      return { objects: [group(...objects, focus)], focus, yaw: 60, pitch: 2, frame: [720, 620] };
    }
  }
}
