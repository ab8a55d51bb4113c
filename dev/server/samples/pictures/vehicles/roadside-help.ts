import {
  ALUMINIUM,
  AMBER,
  BRASS,
  CAVITY,
  PAINTS,
  PANEL,
  PLASTIC,
  RUBBER,
  STEEL,
} from '../drawing/colours';
import {
  group,
  inset,
  level,
  move,
  pair,
  repeat,
  side,
  unlit,
  type Model,
  type Plane,
} from '../drawing/model';
import { arc, polar, polyline } from '../drawing/outlines';
import type { Shot } from '../drawing/shot';
import { block, cylinder, hose, line, mist, patch, tube, turned, wire } from '../drawing/solids';
import { CENTRE } from '../goods/fittings';
import { cab } from './cab';
import { nearWheels, undercarriage } from './chassis';
import { VEHICLE_SIZES } from './dimensions';
import { tread, tyreWall, wheelFace } from './wheels';

const BIN_COLOURS = [PAINTS.red, PAINTS.sky, PAINTS.yellow, ALUMINIUM, PAINTS.blue];

function spanner(plane: Plane, colour: string): Model {
  return group(
    wire(plane, polyline(-0.4, -0.4, 0.4, 0.4), 0.22, colour),
    pair((sign) =>
      wire(plane, arc([sign * 0.6, sign * 0.6], sign * 0.26, [100, 350]), 0.17, colour),
    ),
  );
}

function serviceVan(colour: string): Model {
  const size = VEHICLE_SIZES.van;
  const flank = side(size.cab.halfWidth);
  const shelves = repeat(3, (shelf) => {
    const plane = inset(flank, [-3.45, 0.62 + shelf * 0.46]);
    return group(
      patch(plane, [0, 1.2], [0, 0.04], ALUMINIUM),
      repeat(4, (bin) =>
        patch(
          plane,
          [0.04 + bin * 0.29, 0.28 + bin * 0.29],
          [0.04, 0.22 + ((bin + shelf) % 3) * 0.05],
          BIN_COLOURS[(bin + shelf * 2) % BIN_COLOURS.length]!,
          0.02,
        ),
      ),
    );
  });
  const ladder = group(
    repeat(8, (rung) =>
      tube(
        [
          [rung * 0.36 - 4.8, 2.2, 0.6],
          [rung * 0.36 - 4.8, 2.56, 0.5],
        ],
        0.035,
        ALUMINIUM,
      ),
    ),
    [2.32, 2.56].flatMap((y) =>
      tube(
        [
          [-2.1, y, 0.55],
          [-5, y, 0.55],
        ],
        0.05,
        ALUMINIUM,
      ),
    ),
  );
  return group(
    undercarriage(size),
    ladder,
    block([-1.85, -1.6], [2.2, 2.38], [-0.55, 0.55], AMBER, 0.05),
    cab(size.cab, colour),
    mist([-1.6, 2.32, 0.3], 0.6, unlit('#ffd27a', 0.7)),
    patch(flank, [-3.52, -2.18], [0.5, 2], CAVITY, 0.06),
    shelves,
    spanner(inset(flank, [-4.3, 1.5], 0.42), colour === PAINTS.white ? PAINTS.red : PANEL),
    nearWheels(size),
  );
}

function trafficCone(): Model {
  const radiusAt = (height: number): number => 0.15 - height * 0.2;
  return group(
    block([-0.19, 0.19], [0, 0.04], [-0.19, 0.19], RUBBER),
    [PAINTS.orange, PANEL, PAINTS.orange].flatMap((colour, ring) => {
      const [low, high] = [0.04 + ring * 0.19, 0.23 + ring * 0.19];
      return turned(level(0), CENTRE, polyline(radiusAt(low), low, radiusAt(high), high), colour);
    }),
  );
}

function toolChest(colour: string): Model {
  const face = side(0.24);
  return group(
    pair((sign) => cylinder(side(0.16), [sign * 0.3, 0.06], 0.06, [0, 0.05], RUBBER)),
    block([-0.4, 0.4], [0.11, 0.9], [-0.24, 0.24], colour),
    block([-0.42, 0.42], [0.9, 0.94], [-0.26, 0.26], PLASTIC),
    repeat(5, (drawer) => {
      const y = 0.16 + drawer * 0.145;
      return group(
        patch(face, [-0.36, 0.36], [y, y + 0.125], unlit(CAVITY, 0.22)),
        patch(face, [-0.32, 0.32], [y + 0.085, y + 0.11], ALUMINIUM),
      );
    }),
  );
}

function tyreStack(count: number): Model {
  return repeat(count, (tier) => {
    const top = inset(level((tier + 1) * 0.3), [(tier % 2) * 0.04, 0], 0.5);
    const grooves = repeat(18, (groove) => {
      const chevron = polyline(0, -0.12, 3, -0.31, 0, -0.5).map(([swing, lift]) =>
        top(polar(CENTRE, 1, groove * 9 - 128 + swing), lift),
      );
      return line(chevron, 0.016, CAVITY);
    });
    return group(tread(top), grooves, tyreWall(top));
  });
}

export function workshopVan(colour: string): Shot {
  return {
    objects: [
      serviceVan(colour),
      move(toolChest(PAINTS.red), [-3.7, 0, 1.9], 20),
      move(trafficCone(), [-0.9, 0, 2.3]),
    ],
    yaw: 38,
    pitch: 1.5,
    frame: [880, 660],
  };
}

export function tyreService(colour: string): Shot {
  const upright = inset(side(0), [0, 0.55], 0.55);
  return {
    objects: [
      serviceVan(colour),
      move(tyreStack(4), [-2.6, 0, 2.7]),
      move(group(tread(upright), wheelFace(upright)), [-1.3, 0, 3.1], 12),
      move(trafficCone(), [0.6, 0, 2.2]),
    ],
    yaw: 36,
    pitch: 2,
    frame: [880, 660],
  };
}

export function toolkit(colour: string): Shot {
  const gauges = [PAINTS.blue, PAINTS.red].flatMap((paint, index) => {
    const x = index * 0.26 - 0.13;
    const dial = inset(side(0.14), [x, 1.16], 0.11);
    return group(
      cylinder(dial, CENTRE, 1, [-0.5, 0], paint),
      cylinder(dial, CENTRE, 0.8, [0, 0.02], PANEL),
      wire(dial, arc(CENTRE, 0.62, [-40, 220]), 0.08, STEEL),
      wire(dial, [CENTRE, polar(CENTRE, 0.6, 140 - index * 90)], 0.08, CAVITY),
      hose(
        [
          [x, 0.98, 0.16],
          [x, 0.98, 0.4],
          [x * 1.5, 0.3, 0.36],
          [x * 3.4, 0.3, 0.34],
          [x * 3, 0.94, 0.27],
        ],
        0.022,
        paint,
      ),
    );
  });
  const chest = group(
    toolChest(colour),
    block([-0.22, 0.22], [0.94, 1.06], [0.06, 0.15], BRASS, 0.02),
    gauges,
  );
  return { objects: [chest, move(trafficCone(), [0.74, 0, 0.1])], yaw: 24, pitch: 10 };
}
