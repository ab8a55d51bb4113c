import {
  ALUMINIUM,
  CAVITY,
  COPPER,
  PAINTS,
  PANEL,
  PLASTIC,
  RUBBER,
  STEEL,
  TIMBER,
  tone,
} from '../drawing/colours';
import {
  front,
  group,
  inset,
  metal,
  move,
  pair,
  repeat,
  side,
  unlit,
  type Model,
} from '../drawing/model';
import { polyline, type Span } from '../drawing/outlines';
import type { Shot } from '../drawing/shot';
import { block, hose, patch, tube, wire } from '../drawing/solids';
import { openBody, type BodySize } from '../vehicles/body';
import { temperature } from './digits';
import { fanOpening, label, louvres, snowflake } from './fittings';

export function insulatedBox(colour: string): Shot {
  const size: BodySize = { x: [-4.2, 0], y: [0.2, 2.3], halfWidth: 1.05 };
  const bearers = repeat(3, (i) =>
    block([-0.6 - i * 1.7, -0.35 - i * 1.7], [0, 0.2], [-1.2, 1.2], TIMBER),
  );
  const box = openBody(size, { stripe: colour, livery: 'band' }, 'empty');
  return { objects: [group(bearers, box)], yaw: -60, pitch: 2, frame: [880, 660] };
}

/** A 20-foot container whose machinery end is at x = 0. */
export function containerShell(colour: string, ribs: number): Model {
  return group(
    block([-6, 0], [0, 2.6], [-1.22, 1.22], colour),
    repeat(ribs, (rib) => {
      const left = -5.8 + (rib * 5.7) / ribs;
      return patch(side(1.22), [left, left + 2.2 / ribs], [0.18, 2.44], unlit(CAVITY, 0.15));
    }),
  );
}

export function reeferContainer(colour: string, celsius: number): Shot {
  const [end, wall] = [front(0), side(1.22)];
  const container = group(
    containerShell(PANEL, 24),
    patch(wall, [-4.3, -1.7], [0.75, 1.95], colour, 0.08),
    snowflake(inset(wall, [-3, 1.35], 0.46), PANEL),
    [0, 2.46].flatMap((y) =>
      group(
        patch(wall, [-6, 0], [y, y + 0.14], colour),
        patch(end, [-1.22, 1.22], [y, y + 0.14], colour),
      ),
    ),
    [-6, -0.16].flatMap((x) => patch(wall, [x, x + 0.16], [0, 2.6], colour)),
    pair((sign) =>
      group(
        patch(end, [sign * 1.08, sign * 1.22], [0, 2.6], colour),
        patch(end, [sign * 0.08, sign * 0.95], [1.78, 2.34], metal(ALUMINIUM), 0.05),
      ),
    ),
    fanOpening(inset(end, [-0.36, 1.24], 0.42)),
    patch(end, [-0.98, 0.2], [0.22, 0.7], CAVITY, 0.04),
    tube([end([-0.7, 0.42]), end([-0.3, 0.42])], 0.28, PAINTS.charcoal),
    hose([end([-0.3, 0.5]), end([0.08, 0.66]), end([0.08, 0.28])], 0.05, COPPER),
    patch(end, [0.3, 0.98], [0.3, 1.62], ALUMINIUM, 0.04),
    patch(end, [0.35, 0.93], [1.22, 1.54], unlit(CAVITY)),
    temperature(inset(end, [0.39, 1.3], 0.17), celsius, '#6ee7b7'),
    label(inset(end, [0.42, 0.7], 0.44), colour),
  );
  return { objects: [container], yaw: 56, pitch: 1 };
}

export function coldRoom(colour: string, celsius: number): Shot {
  const [wall, end, door] = [side(1.3), front(1.7), side(1.4)];
  const seam = unlit(STEEL, 0.45);
  const room = group(
    block([-1.7, 1.7], [0, 2.6], [-1.3, 1.3], PANEL),
    repeat(5, (i) => wire(wall, polyline(i * 0.57 - 1.14, 0, i * 0.57 - 1.14, 2.6), 0.012, seam)),
    repeat(3, (i) => wire(end, polyline(i * 0.65 - 0.65, 0, i * 0.65 - 0.65, 2.6), 0.012, seam)),
    [0, 2.48].flatMap((y) =>
      group(
        patch(wall, [-1.7, 1.7], [y, y + 0.12], colour),
        patch(end, [-1.3, 1.3], [y, y + 0.12], colour),
      ),
    ),
    patch(wall, [-1.28, 0.18], [0, 2.2], tone(colour, -0.4)),
    block([-1.2, 0.1], [0.06, 2.12], [1.3, 1.4], colour, 0.04),
    patch(door, [-1.16, 0.06], [0.1, 0.55], metal(ALUMINIUM)),
    snowflake(inset(door, [-0.55, 1.5], 0.3), PANEL),
    [0.7, 1.8].flatMap((y) => block([-1.3, -1], [y, y + 0.1], [1.4, 1.43], ALUMINIUM)),
    tube([door([-0.04, 0.9], 0.05), door([-0.04, 1.3], 0.05)], 0.06, ALUMINIUM),
    block([0.45, 1.4], [1.45, 1.92], [1.3, 1.36], RUBBER),
    temperature(inset(side(1.36), [0.55, 1.56], 0.25), celsius, '#7dd3fc'),
  );
  const condenser = group(
    hose(
      [
        [1.7, 2.2, 0],
        [1.85, 2.2, 0],
        [1.85, 1.9, 0],
        [1.85, 1, 0],
        [2.1, 0.8, 0],
      ],
      0.06,
      RUBBER,
    ),
    block([1.9, 2.4], [0, 0.9], [-0.5, 0.85], '#dfe4e8', 0.04),
    fanOpening(inset(front(2.4), [-0.36, 0.46], 0.35)),
    louvres(front(2.4), [0.1, 0.42], [0.14, 0.78], 7),
  );
  return { objects: [room, condenser], yaw: 30, pitch: 6 };
}

function dockDoor(colour: string, isOpen: boolean): Model {
  const face = side(0.4);
  return group(
    block([-1.7, 1.7], [1.1, 4.7], [0, 0.4], unlit(PLASTIC)),
    patch(face, [-1.25, 1.25], [1.1, 4.2], unlit(isOpen ? '#bfe6fb' : colour)),
    isOpen
      ? pair((sign) => patch(face, [sign * 0.1, sign * 1], [1.1, 2.5 + sign * 0.3], unlit(TIMBER)))
      : repeat(4, (slat) =>
          patch(face, [-1.25, 1.25], [1.7 + slat * 0.6, 1.76 + slat * 0.6], unlit(CAVITY, 0.25)),
        ),
    pair((sign) => patch(face, [sign * 1.25, sign * 1.6], [0.5, 1.3], unlit(PAINTS.yellow))),
  );
}

/** A cold store whose loading wall runs from x = 0 towards -x, at z = 0. */
export function warehouseBuilding(colour: string, doors: number): Model {
  const length = doors * 4.6 + 1;
  const belt = (heights: Span, paint: string): Model =>
    group(patch(side(0), [-length, 0], heights, paint), patch(front(0), [0, 11], heights, paint));
  return group(
    block([-length, 0], [0, 8.6], [-11, 0], '#e6ebf0'),
    belt([0, 1.1], '#9aa0a6'),
    belt([7.4, 8.6], colour),
    repeat(doors * 4, (i) =>
      patch(side(0), [-1.06 - i * 1.15, -1 - i * 1.15], [1.1, 7.4], unlit(STEEL, 0.3)),
    ),
    repeat(9, (i) =>
      patch(front(0), [1.1 + i * 1.1, 1.16 + i * 1.1], [1.1, 7.4], unlit(STEEL, 0.35)),
    ),
    repeat(doors, (i) => move(dockDoor(colour, i % 3 === 1), [2.8 - length + i * 4.6, 0, 0])),
  );
}

export function warehouse(colour: string): Shot {
  const building = group(
    warehouseBuilding(colour, 3),
    block([-9.7, -5.1], [5.4, 10], [0, 0.3], tone(colour, -0.3), 0.4),
    snowflake(inset(side(0.3), [-7.4, 7.7], 1.6), PANEL),
  );
  const condensers = group(
    repeat(2, (i) =>
      tube(
        [
          [0.6, 2, -3 - i],
          [0.6, 6.4, -3 - i],
          [0, 6.4, -3 - i],
        ],
        0.22,
        ALUMINIUM,
      ),
    ),
    block([0.3, 1.6], [0, 2.5], [-8.4, -1.6], ALUMINIUM),
    repeat(3, (i) => fanOpening(inset(front(1.6), [2.8 + i * 2.2, 1.3], 0.9))),
  );
  return { objects: [building, condensers], yaw: 30, pitch: -2.5, frame: [1020, 660] };
}
