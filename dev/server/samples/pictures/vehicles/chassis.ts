import { ALUMINIUM, AMBER, CAVITY, PAINTS, PLASTIC, RUBBER, STEEL } from '../drawing/colours';
import {
  group,
  inset,
  metal,
  pair,
  rear,
  side,
  unlit,
  type Model,
  type Plane,
} from '../drawing/model';
import { arc, type Span } from '../drawing/outlines';
import { block, decal, patch, wire } from '../drawing/solids';
import type { VehicleSize } from './dimensions';
import { tread, wheelFace } from './wheels';

function hub({ wheelRadius }: VehicleSize, x: number, z: number): Plane {
  return inset(side(z), [x, wheelRadius], wheelRadius);
}

function sideGuard(x: Span, floor: number, z: number): Model {
  return group(
    [x[0] + 0.1, x[1] - 0.16].flatMap((post) =>
      patch(side(z), [post, post + 0.06], [0.45, floor], PLASTIC),
    ),
    [0.44, 0.7].flatMap((y) => block(x, [y, y + 0.08], [z - 0.03, z], ALUMINIUM)),
  );
}

function fuelTank(x: Span, floor: number, z: number): Model {
  const heights: Span = [0.4, floor - 0.16];
  return group(
    block(x, heights, [z - 0.5, z], ALUMINIUM, 0.08),
    [x[0] + 0.2, x[1] - 0.25].flatMap((strap) =>
      patch(side(z), [strap, strap + 0.05], heights, PLASTIC),
    ),
  );
}

/** Everything that the bodywork hides in part: the frame, the treads and the tank. */
export function undercarriage(size: VehicleSize): Model {
  const { axles, body, cab, wheelRadius, guard, tank } = size;
  const treads = (z: number): Model => axles.flatMap((x) => tread(hub(size, x, z)));
  const inner = cab.halfWidth - wheelRadius * 0.62;
  return group(
    treads(-inner),
    block(
      [body.x[0] + 0.15, -0.4],
      [Math.max(wheelRadius, body.y[0] - 0.48), body.y[0]],
      [-inner, inner],
      unlit('#14171d'),
    ),
    treads(cab.halfWidth + 0.02),
    guard ? sideGuard(guard, body.y[0], cab.halfWidth) : [],
    tank ? fuelTank(tank, body.y[0], cab.halfWidth) : [],
  );
}

/** The near wheels. One under the cab sits in an arch, and the others under mudguards. */
export function nearWheels(size: VehicleSize): Model {
  const { axles, cab } = size;
  return axles.flatMap((x) => {
    const plane = hub(size, x, cab.halfWidth + 0.02);
    const isUnderCab = x > cab.back;
    const arch = arc([0, 0], 1.2, isUnderCab ? [0, 180] : [35, 180]);
    return group(
      isUnderCab ? decal(plane, arch, unlit(CAVITY)) : [],
      wire(plane, arch, 0.13, PLASTIC),
      wheelFace(plane),
    );
  });
}

export function tailLights({ body, cab }: VehicleSize): Model {
  const tail = inset(rear(body.x[0]), [0, body.y[0]]);
  const half = cab.halfWidth - 0.05;
  return group(
    patch(tail, [-half, half], [-0.22, 0], RUBBER),
    pair((sign) =>
      group(
        patch(tail, [sign * 0.4, sign * 0.48], [0.4 - body.y[0], -0.2], RUBBER),
        patch(
          tail,
          [sign * (half - 0.26), sign * (half - 0.04)],
          [-0.17, -0.05],
          unlit(PAINTS.red),
          0.02,
        ),
        patch(
          tail,
          [sign * (half - 0.4), sign * (half - 0.28)],
          [-0.17, -0.05],
          unlit(AMBER),
          0.02,
        ),
      ),
    ),
    block([body.x[0] - 0.06, body.x[0] + 0.04], [0.34, 0.44], [-half, half], metal(STEEL)),
  );
}
