import {
  ALUMINIUM,
  BRASS,
  CAVITY,
  COPPER,
  PAINTS,
  PANEL,
  PLASTIC,
  STEEL,
  tone,
} from '../drawing/colours';
import {
  front,
  group,
  inset,
  level,
  metal,
  move,
  pair,
  raised,
  repeat,
  unlit,
  type Model,
  type Plane,
} from '../drawing/model';
import {
  arc,
  circle,
  polar,
  polyline,
  rect,
  rounded,
  scatter,
  times,
  type Point,
} from '../drawing/outlines';
import type { Shot } from '../drawing/shot';
import { cylinder, decal, extrude, hose, patch, turned, wire } from '../drawing/solids';
import { bolt, CENTRE, corners, label, snowflake } from './fittings';

function chip(board: Plane, centre: Point, pins: number): Model {
  const plane = inset(board, centre);
  const half = pins * 0.016;
  return group(
    repeat(pins, (pin) => {
      const at = pin * 0.032 - half + 0.008;
      return patch(plane, [at, at + 0.016], [-half - 0.03, half + 0.03], unlit(ALUMINIUM));
    }),
    extrude(plane, rect([-half, half], [-half, half]), 0.02, CAVITY),
  );
}

export function controlBoard(colour: string): Shot {
  const top = level(0.04);
  const tracks = repeat(22, (track) => {
    const [x, y] = [scatter(track) * 0.6 - 0.68, track * 0.038 - 0.42];
    const run = polyline(x, y, x + 0.3, y, x + 0.37, y + 0.07, x + 0.74, y + 0.07);
    return group(
      wire(top, run, 0.007, tone(colour, 0.35)),
      decal(top, circle([x, y], 0.011, 8), BRASS),
    );
  });
  const board = group(
    extrude(level(0.01), rect([-0.75, 0.75], [-0.55, 0.55], 0.04), 0.03, tone(colour, -0.25)),
    tracks,
    corners([0.69, 0.49], (corner) =>
      group(decal(top, circle(corner, 0.035), BRASS), decal(top, circle(corner, 0.02), CAVITY)),
    ),
    repeat(4, (relay) =>
      extrude(
        inset(top, [relay * 0.2 - 0.58, 0.26]),
        rect([0, 0.16], [0, 0.22]),
        0.14,
        relay < 3 ? PLASTIC : PAINTS.orange,
      ),
    ),
    repeat(4, (capacitor) => {
      const at: Point = [0.36 + (capacitor % 2) * 0.18, capacitor < 2 ? 0.38 : 0.18];
      return group(
        cylinder(top, at, 0.065, [0, 0.19], PAINTS.navy),
        decal(raised(top, 0.19), circle(at, 0.05), metal(ALUMINIUM)),
      );
    }),
    chip(top, [-0.5, 0], 4),
    chip(top, [-0.1, -0.04], 9),
    label(inset(top, [0.28, -0.24], 0.34), PAINTS.red),
    repeat(9, (terminal) => {
      const plane = inset(top, [terminal * 0.125 - 0.5, -0.44]);
      return group(
        extrude(plane, rect([-0.058, 0.058], [-0.06, 0.06]), 0.1, terminal < 6 ? '#4cb874' : PANEL),
        decal(raised(plane, 0.1), circle(CENTRE, 0.035), STEEL),
        wire(raised(plane, 0.1), polyline(-0.02, -0.015, 0.02, 0.015), 0.008, CAVITY),
      );
    }),
  );
  return { objects: [board], yaw: 20, pitch: 44 };
}

function gasCylinder(colour: string): Model {
  const floor = level(0);
  const wrapped: Plane = ([round, y]) => [
    0.3 * Math.sin(round / 0.3),
    y,
    0.3 * Math.cos(round / 0.3),
  ];
  const edge = (y: number): Point[] => times(9, (step) => [step * 0.055 - 0.14, y]);
  const profile = [...arc([0.16, 0.14], 0.14, [-90, 0], 5), ...arc([0.08, 0.66], 0.22, [0, 90], 7)];
  return group(
    turned(floor, CENTRE, profile, colour),
    decal(wrapped, [...edge(0.22), ...edge(0.58).toReversed()], PANEL),
    snowflake(inset(wrapped, [0.08, 0.44], 0.1), PAINTS.navy),
    wire(wrapped, edge(0.28).slice(1, -1), 0.03, colour),
    cylinder(floor, CENTRE, 0.035, [0.87, 1], BRASS),
    cylinder(floor, CENTRE, 0.07, [1, 1.03], PAINTS.red),
    pair((sign) =>
      hose(
        [
          [sign * 0.11, 0.87, 0],
          [sign * 0.11, 1.12, 0],
          [sign * 0.27, 1.12, 0],
          [sign * 0.22, 0.83, 0],
        ],
        0.035,
        colour,
      ),
    ),
  );
}

function filterDrier(colour: string): Model {
  const axis = inset(front(0), [0, 0.1]);
  return group(
    cylinder(axis, CENTRE, 0.03, [-0.3, -0.18], COPPER),
    turned(
      axis,
      CENTRE,
      polyline(0.05, -0.2, 0.09, -0.18, 0.1, -0.14, 0.1, 0.14, 0.09, 0.18, 0.05, 0.2),
      colour,
    ),
    bolt(raised(axis, 0.2), CENTRE, 0.05, BRASS),
    cylinder(axis, CENTRE, 0.028, [0.245, 0.32], COPPER),
  );
}

export function refrigerant(colour: string): Shot {
  return {
    objects: [
      move(gasCylinder('#7cc4ea'), [-0.6, 0, -0.25]),
      move(gasCylinder(colour), [0.45, 0, -0.55]),
      gasCylinder(colour),
      move(filterDrier(PLASTIC), [0.6, 0, 0.3], -10),
    ],
    yaw: 18,
    pitch: 15,
  };
}

export function filters(colour: string): Shot {
  const canister = (paint: string, height: number): Model =>
    group(
      cylinder(level(0), CENTRE, 0.16, [0, height * 0.3], paint),
      cylinder(level(0), CENTRE, 0.16, [height * 0.3, height * 0.6], PANEL),
      cylinder(level(0), CENTRE, 0.16, [height * 0.6, height], paint),
      cylinder(level(height), CENTRE, 0.165, [0, 0.02], ALUMINIUM),
      repeat(8, (hole) =>
        decal(level(height + 0.02), circle(polar(CENTRE, 0.1, hole * 45), 0.018), CAVITY),
      ),
      decal(level(height + 0.02), circle(CENTRE, 0.045), CAVITY),
    );
  return {
    objects: [
      move(canister(colour, 0.42), [-0.42, 0, -0.2]),
      move(canister(PLASTIC, 0.56), [-0.08, 0, -0.4]),
      move(canister(colour, 0.36), [0.3, 0, -0.4]),
      move(filterDrier(colour), [0.34, 0, 0.08], -8),
      move(filterDrier(PLASTIC), [-0.12, 0, 0.3], -14),
    ],
    yaw: 22,
    pitch: 26,
  };
}

function hinge(colour: string): Model {
  const strap = rounded(polyline(-0.3, -0.14, 0.36, -0.06, 0.36, 0.06, -0.3, 0.14), 0.05);
  return group(
    extrude(level(0), rect([-0.52, -0.34], [-0.17, 0.17], 0.03), 0.03, metal(colour)),
    pair((sign) => bolt(level(0.03), [-0.45, sign * 0.1], 0.028, STEEL)),
    extrude(level(0), strap, 0.035, metal(colour)),
    hose(
      [
        [-0.32, 0.05, -0.14],
        [-0.32, 0.05, 0.14],
      ],
      0.09,
      colour,
    ),
    repeat(3, (hole) => bolt(level(0.035), [hole * 0.19 - 0.12, 0], 0.03, STEEL)),
  );
}

export function doorHardware(colour: string): Shot {
  const rod = inset(front(0), [0, 0.07]);
  const lock = group(
    [-0.6, -0.1, 0.5].flatMap((x) =>
      extrude(level(0), rect([x, x + 0.16], [-0.15, 0.15], 0.03), 0.03, metal(colour)),
    ),
    [-0.6, -0.1, 0.5].flatMap((x) =>
      group(
        cylinder(rod, CENTRE, 0.04, [x < -0.5 ? -0.8 : x - 0.3, x], colour),
        cylinder(rod, CENTRE, 0.065, [x, x + 0.16], STEEL),
        cylinder(rod, CENTRE, 0.04, [x + 0.16, x + 0.34], colour),
      ),
    ),
    hose(
      [
        [-0.02, 0.1, 0.04],
        [-0.02, 0.12, 0.26],
        [0.15, 0.06, 0.28],
        [0.4, 0.05, 0.28],
      ],
      0.06,
      colour,
    ),
    hose(
      [
        [0.3, 0.05, 0.28],
        [0.68, 0.05, 0.28],
      ],
      0.09,
      PAINTS.red,
    ),
  );
  return {
    objects: [
      move(lock, [0, 0, -0.5]),
      move(hinge(colour), [-0.12, 0, 0.1], 4),
      move(hinge(colour), [0.35, 0, 0.46], 10),
    ],
    yaw: 18,
    pitch: 46,
  };
}
