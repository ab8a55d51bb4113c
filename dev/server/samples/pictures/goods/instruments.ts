import {
  ALUMINIUM,
  AMBER,
  CAVITY,
  PAINTS,
  PANEL,
  PLASTIC,
  RUBBER,
  STEEL,
  tone,
} from '../drawing/colours';
import {
  group,
  inset,
  metal,
  move,
  pair,
  raised,
  repeat,
  side,
  unlit,
  type Model,
  type Plane,
} from '../drawing/model';
import { arc, circle, polyline } from '../drawing/outlines';
import type { Shot } from '../drawing/shot';
import { block, cylinder, decal, hose, mist, patch, tube, wire } from '../drawing/solids';
import { temperature } from './digits';
import { bolt, CENTRE, corners, snowflake } from './fittings';

/** Power, down, up and defrost keys of radius 1, in a row about the origin. */
function keypad(plane: Plane): Model {
  const key = (x: number, colour: string, symbol: (cap: Plane) => Model): Model =>
    group(cylinder(plane, [x, 0], 1, [0, 0.35], colour), symbol(inset(plane, [x, 0], 0.55, 0.35)));
  const arrow = (cap: Plane, sign: number): Model =>
    decal(cap, polyline(-0.8, -0.5 * sign, 0.8, -0.5 * sign, 0, 0.8 * sign), PANEL);
  return group(
    key(-4.2, PAINTS.green, (cap) =>
      group(
        wire(cap, arc(CENTRE, 0.8, [125, 415]), 0.2, PANEL),
        wire(cap, polyline(0, 0.1, 0, 1), 0.2, PANEL),
      ),
    ),
    pair((sign) => key(1.4 * sign, '#566170', (cap) => arrow(cap, sign))),
    key(4.2, PAINTS.blue, (cap) => snowflake(cap, PANEL)),
  );
}

/** The cooling unit's controller, bolted to the wall of the box. */
export function controller(colour: string, celsius: number): Shot {
  const wall = inset(side(0), [0, 2]);
  const face = raised(wall, 0.14);
  const glow = tone(colour, 0.35);
  const panel = group(
    patch(wall, [-0.7, 0.64], [-0.52, 0.42], unlit(CAVITY, 0.16), 0.06),
    block([-0.66, 0.66], [1.54, 2.46], [0, 0.02], metal(ALUMINIUM)),
    corners([0.62, 0.42], (corner) => bolt(raised(wall, 0.02), corner, 0.02, STEEL)),
    block([-0.57, 0.57], [1.61, 2.39], [0.02, 0.14], PLASTIC, 0.06),
    patch(face, [-0.49, 0.49], [-0.1, 0.31], unlit('#05090f'), 0.03),
    mist(face([0.04, 0.1]), 0.46, unlit(colour, 0.4)),
    temperature(inset(face, [-0.34, -0.025], 0.26), celsius, glow),
    ['#4ade80', AMBER, PLASTIC].flatMap((lamp, i) =>
      decal(face, circle([-0.43, 0.21 - i * 0.1], 0.016), unlit(lamp)),
    ),
    decal(face, polyline(-0.1, 0.31, 0.2, 0.31, -0.05, -0.1, -0.35, -0.1), unlit(PANEL, 0.05)),
    keypad(inset(face, [0, -0.23], 0.078)),
  );
  const surroundings = group(
    block([-6, 3], [0, 5], [-0.1, 0], '#e4eaf0'),
    patch(wall, [-6, 3], [-0.3, -0.05], colour),
    patch(wall, [-0.98, -0.84], [-2, 2], metal(ALUMINIUM)),
    repeat(9, (rivet) => decal(wall, circle([-0.91, rivet * 0.22 - 0.9], 0.016), STEEL)),
    pair((sign) =>
      hose(
        [
          [sign * 0.12, 1.62, 0.06],
          [sign * 0.12, 1.25, 0.06],
          [0.6 + sign * 0.2, 0.8, 0.03],
        ],
        0.05,
        RUBBER,
      ),
    ),
  );
  return { objects: [group(surroundings, panel)], focus: panel, yaw: 16, pitch: 5 };
}

function loggerUnit(colour: string, celsius: number): Model {
  const face = side(0.1);
  return group(
    tube(
      [
        [0.24, 1, 0],
        [0.24, 1.26, 0],
      ],
      0.06,
      RUBBER,
    ),
    block([-0.39, 0.39], [0, 1.04], [-0.1, 0.05], colour, 0.1),
    block([-0.35, 0.35], [0.04, 1], [0.05, 0.1], PANEL, 0.07),
    patch(face, [-0.29, 0.29], [0.48, 0.9], PLASTIC, 0.03),
    patch(face, [-0.27, 0.27], [0.5, 0.88], metal('#b4cbb0'), 0.02),
    temperature(inset(face, [-0.23, 0.56], 0.16), celsius, '#16241b'),
    repeat(4, (bar) =>
      patch(face, [0.1 + bar * 0.035, 0.122 + bar * 0.035], [0.79, 0.805 + bar * 0.015], PLASTIC),
    ),
    keypad(inset(face, [0, 0.35], 0.053)),
    patch(face, [-0.27, 0.27], [0.13, 0.2], colour, 0.03),
  );
}

export function logger(colour: string, celsius: number): Shot {
  const probe = group(
    hose(
      [
        [0.39, 0.2, 0],
        [0.7, 0.15, 0],
        [0.9, 0.02, 0.3],
        [0.7, 0.02, 0.6],
        [0.35, 0.02, 0.5],
      ],
      0.025,
      RUBBER,
    ),
    tube(
      [
        [0.3, 0.02, 0.49],
        [-0.15, 0.02, 0.42],
      ],
      0.028,
      ALUMINIUM,
    ),
    tube(
      [
        [0.4, 0.02, 0.51],
        [0.25, 0.02, 0.485],
      ],
      0.055,
      colour,
    ),
  );
  const unit = loggerUnit(colour, celsius);
  return { objects: [move(unit, [0.62, 0, -0.7], 8), group(unit, probe)], yaw: 20, pitch: 14 };
}
