import { ALUMINIUM, AMBER, PAINTS, PANEL, RUBBER, STEEL } from '../drawing/colours';
import {
  front,
  group,
  inset,
  level,
  metal,
  move,
  pair,
  rear,
  repeat,
  side,
  unlit,
  type Model,
  type Plane,
} from '../drawing/model';
import { along, polyline, rect, type Span } from '../drawing/outlines';
import { block, decal, loop, mist, patch } from '../drawing/solids';
import { fanOpening } from '../goods/fittings';
import { cartons } from '../goods/supplies';
import { paintwork, type Decoration } from './livery';

export interface BodySize {
  x: Span;
  y: Span;
  halfWidth: number;
}

type Load = 'empty' | 'chilled';

const RAIL = 0.075;

function edging(plane: Plane, x: Span, y: Span): Model {
  return group(
    [x[0], x[1] - RAIL].flatMap((left) => patch(plane, [left, left + RAIL], y, ALUMINIUM)),
    [y[0], y[1] - RAIL].flatMap((bottom) =>
      patch(plane, x, [bottom, bottom + RAIL], metal(ALUMINIUM)),
    ),
  );
}

function nearWall({ x, y, halfWidth }: BodySize, decoration: Decoration): Model {
  const wall = side(halfWidth);
  const sheen = polyline(
    along(x, 0.3),
    y[0],
    along(x, 0.5),
    y[0],
    along(x, 0.75),
    y[1],
    along(x, 0.55),
    y[1],
  );
  return group(
    patch(wall, x, y, PANEL),
    paintwork(wall, x, y, decoration),
    decal(wall, sheen, unlit('#ffffff', 0.1)),
    edging(wall, x, y),
    repeat(4, (lamp) =>
      patch(
        inset(wall, [along(x, 0.1 + lamp * 0.26), y[0]]),
        [0, 0.12],
        [0.015, 0.06],
        unlit(AMBER),
      ),
    ),
  );
}

/** The insulated box as seen from ahead or beside. */
export function closedBody(size: BodySize, decoration: Decoration): Model {
  const across: Span = [-size.halfWidth, size.halfWidth];
  return group(
    block(size.x, size.y, across, PANEL),
    edging(front(size.x[1]), across, size.y),
    nearWall(size, decoration),
  );
}

export function interior({ x, y, halfWidth }: BodySize, load: Load): Model {
  // A shallow hold keeps the evaporator in sight from an angle.
  const depth: Span = [x[0], x[0] + halfWidth * 1.5];
  const across: Span = [-halfWidth, halfWidth];
  const evaporator = inset(rear(depth[1] - 0.3), [0, y[1] - halfWidth * 0.3], halfWidth);
  const ceiling: Plane = ([length, z]) => [length, y[1], z];
  const hold = group(
    patch(rear(depth[1]), across, y, '#7db9e0'),
    patch(side(-halfWidth), depth, y, '#b4dcf5'),
    patch(ceiling, depth, across, unlit('#cfe9fa')),
    patch(level(y[0]), depth, across, metal('#8ba7bd')),
    patch(evaporator, [-0.7, 0.7], [-0.22, 0.22], unlit('#eef7fd'), 0.06),
    pair((sign) => fanOpening(inset(evaporator, [sign * 0.32, 0], 0.17))),
  );
  if (load === 'empty') return hold;
  return group(
    hold,
    pair((sign) =>
      move(cartons(sign < 0 ? 3 : 2, halfWidth * 0.4), [
        x[0] + 0.3,
        y[0] + RAIL,
        sign * halfWidth * 0.48,
      ]),
    ),
    mist(evaporator([0, -0.4]), halfWidth * 0.8, unlit('#ffffff', 0.6)),
  );
}

export function openDoors({ x, y, halfWidth }: BodySize, swing: number): Model {
  const leaf = (sign: number): Model => {
    const width: Span = [0, sign * halfWidth * 0.96];
    const lining = rear(-0.07);
    const door = group(
      block([-0.07, 0], y, width, PANEL),
      patch(lining, width, y, unlit('#e3eef7', 0.6)),
      patch(lining, width, [y[0], along(y, 0.22)], metal(ALUMINIUM)),
      loop(
        lining,
        rect([sign * 0.04, width[1] - sign * 0.04], [y[0] + 0.04, y[1] - 0.04]),
        0.03,
        RUBBER,
      ),
      repeat(3, (i) =>
        patch(inset(lining, [0, along(y, 0.15 + i * 0.33)]), [-0.06, 0.06], [0, 0.12], STEEL),
      ),
      patch(
        lining,
        [along(width, 0.7), along(width, 0.88)],
        [along(y, 0.27), along(y, 0.3)],
        PAINTS.red,
      ),
    );
    return move(door, [x[0], 0, sign * halfWidth], -sign * swing);
  };
  return group(edging(rear(x[0]), [-halfWidth, halfWidth], y), pair(leaf));
}

/** The insulated box as seen from behind, with its doors open. */
export function openBody(size: BodySize, decoration: Decoration, load: Load): Model {
  return group(interior(size, load), nearWall(size, decoration), openDoors(size, 42));
}
