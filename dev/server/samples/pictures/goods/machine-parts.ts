import {
  ALUMINIUM,
  BRASS,
  CAVITY,
  COPPER,
  PAINTS,
  PANEL,
  PLASTIC,
  RUBBER,
  STEEL,
  tone,
} from '../drawing/colours';
import {
  front,
  group,
  inset,
  level,
  metal,
  pair,
  raised,
  repeat,
  side,
  unlit,
} from '../drawing/model';
import { circle, polar, polyline, times } from '../drawing/outlines';
import type { Shot } from '../drawing/shot';
import { block, cylinder, decal, hose, loop, patch, tube, wire } from '../drawing/solids';
import { blades, bolt, CENTRE, corners, guard, label } from './fittings';

/** A belt-driven compressor with its clutch and pulley. */
export function compressor(colour: string): Shot {
  const shaft = inset(front(0), [0, 0.42]);
  const clutch = raised(shaft, 0.72);
  const casing = repeat(4, (section) => {
    const start = section * 0.26 - 0.62;
    return group(
      cylinder(shaft, CENTRE, 0.32, [start, start + 0.21], colour),
      cylinder(shaft, CENTRE, 0.35, [start + 0.21, start + 0.26], tone(colour, -0.12)),
    );
  });
  const ports = [PAINTS.blue, PAINTS.red].flatMap((cap, index) => {
    const top = inset(level(0.72), [index * 0.26 - 0.27, 0]);
    return group(
      bolt(top, CENTRE, 0.095, BRASS),
      cylinder(top, CENTRE, 0.05, [0.08, 0.17], BRASS),
      cylinder(top, CENTRE, 0.07, [0.17, 0.25], cap),
    );
  });
  const body = group(
    [-0.52, 0.14].flatMap((x) =>
      group(
        block([x, x + 0.2], [0, 0.12], [-0.44, 0.46], colour, 0.03),
        bolt(level(0.12), [x + 0.1, -0.37], 0.05),
      ),
    ),
    casing,
    ports,
    block([-0.36, 0.06], [0.33, 0.6], [0.3, 0.36], colour),
    label(inset(side(0.36), [-0.33, 0.355], 0.36), PAINTS.blue),
    cylinder(shaft, CENTRE, 0.2, [0.42, 0.5], STEEL),
    repeat(5, (rib) =>
      cylinder(
        shaft,
        CENTRE,
        rib % 2 ? 0.29 : 0.34,
        [0.5 + rib * 0.04, 0.53 + rib * 0.04],
        PLASTIC,
      ),
    ),
    cylinder(shaft, CENTRE, 0.27, [0.69, 0.72], STEEL),
    decal(clutch, circle(CENTRE, 0.25), metal(ALUMINIUM)),
    loop(clutch, circle(CENTRE, 0.21), 0.008, PLASTIC),
    repeat(3, (i) =>
      cylinder(clutch, polar(CENTRE, 0.145, 90 + i * 120), 0.04, [0, 0.02], PLASTIC),
    ),
    bolt(clutch, CENTRE, 0.06, BRASS),
  );
  return { objects: [body], yaw: 38, pitch: 18 };
}

export function condenserCoil(colour: string): Shot {
  const face = side(0.1);
  const rowHeight = (row: number): number => 0.12 + row * 0.11;
  // One zigzag line is much cheaper to render than a line for each fin.
  const fins = times(56, (fin) => {
    const x = fin * 0.025 - 0.69;
    const stroke = polyline(x, 0.04, x, 0.96);
    return fin % 2 ? stroke.toReversed() : stroke;
  });
  const coil = group(
    block([-0.72, 0.72], [0, 1], [-0.14, 0.1], metal(ALUMINIUM)),
    patch(face, [-0.7, 0.7], [0.04, 0.96], RUBBER),
    repeat(8, (row) =>
      tube([face([-0.68, rowHeight(row)]), face([0.68, rowHeight(row)])], 0.045, COPPER),
    ),
    wire(face, fins.flat(), 0.013, colour),
    decal(face, polyline(-0.3, 0.96, 0.15, 0.96, -0.2, 0.04, -0.65, 0.04), unlit(PANEL, 0.16)),
    [0, 0.94].flatMap((y) => block([-0.74, 0.74], [y, y + 0.06], [0.1, 0.13], metal(ALUMINIUM))),
    pair((bank) =>
      repeat(4, (bend) => {
        const [low, high, z] = [rowHeight(bend * 2), rowHeight(bend * 2 + 1), bank * 0.06 - 0.02];
        return hose(
          [
            [0.72, low, z],
            [0.85, low, z],
            [0.85, high, z],
            [0.72, high, z],
          ],
          0.04,
          COPPER,
        );
      }),
    ),
    hose(
      [
        [0.8, 0.89, -0.08],
        [0.98, 0.89, -0.08],
        [0.98, 1.1, -0.08],
      ],
      0.045,
      COPPER,
    ),
    bolt(level(1.08), [0.98, 0.08], 0.05, BRASS),
  );
  return { objects: [coil], yaw: 32, pitch: 14 };
}

export function axialFan(colour: string): Shot {
  const plate = inset(side(0), [0, 1.2]);
  const mouth = raised(plate, 0.26);
  const fan = group(
    hose(
      [
        [1, 0.6, -0.1],
        [1.6, 0.4, 0],
        [1.7, 0.03, 0.5],
        [1.2, 0.05, 0.8],
      ],
      0.05,
      PAINTS.red,
    ),
    block([-1.2, 1.2], [0, 2.4], [-0.3, 0], PAINTS.charcoal, 0.14),
    corners([0.98, 0.98], (corner) => bolt(plate, corner, 0.07)),
    cylinder(plate, CENTRE, 1.08, [0, 0.26], PLASTIC),
    decal(mouth, circle(CENTRE, 1), CAVITY),
    blades(mouth, 7, colour),
    guard(raised(mouth, 0.03), 7, ALUMINIUM),
    cylinder(mouth, CENTRE, 0.3, [0, 0.1], PLASTIC),
    label(inset(mouth, [-0.19, -0.115], 0.38, 0.1), colour),
  );
  const plug = block([0.92, 1.22], [0, 0.13], [0.74, 0.92], PANEL, 0.02);
  return { objects: [fan, plug], yaw: 22, pitch: 12 };
}
