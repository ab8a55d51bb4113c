import { CAVITY, PAINTS, PANEL, PLASTIC, TIMBER, tone } from '../drawing/colours';
import {
  front,
  group,
  inset,
  level,
  move,
  pair,
  repeat,
  side,
  unlit,
  type Model,
} from '../drawing/model';
import { scatter, type Span } from '../drawing/outlines';
import type { Shot } from '../drawing/shot';
import { block, patch, tube } from '../drawing/solids';
import { snowflake } from './fittings';

/** The place of one of `count` boards that are spread across `length`. */
function board(length: number, count: number, index: number): Span {
  const start = -length / 2 + ((length - 0.12) * index) / (count - 1);
  return [start, start + 0.12];
}

export function pallet(length: number, width: number, colour = TIMBER): Model {
  const fullLength: Span = [-length / 2, length / 2];
  const planks = Math.round(width / 0.16);
  return group(
    repeat(3, (row) =>
      group(
        block(fullLength, [0, 0.025], board(width, 3, row), tone(colour, -0.15)),
        repeat(3, (foot) =>
          block(
            board(length, 3, foot),
            [0.025, 0.12],
            board(width, 3, row),
            tone(colour, row * 0.2 - 0.6),
          ),
        ),
      ),
    ),
    repeat(planks, (plank) =>
      block(
        fullLength,
        [0.12, 0.15],
        board(width, planks, plank),
        tone(colour, 0.08 + scatter(plank) * 0.16),
      ),
    ),
  );
}

/** A wall of taped cartons, two wide, as seen from behind a truck. */
export function cartons(rows: number, size: number): Model {
  return repeat(rows * 2, (index) => {
    const [y, z] = [Math.floor(index / 2) * size * 0.75, ((index % 2) - 1) * size];
    const card = tone('#dcb888', scatter(index + rows) * 0.3);
    return group(
      block([0, size * 1.4], [y, y + size * 0.72], [z, z + size * 0.96], card),
      block(
        [-0.002, 0],
        [y + size * 0.2, y + size * 0.48],
        [z + size * 0.25, z + size * 0.7],
        unlit('#e8f4fc'),
      ),
    );
  });
}

function crate(colour: string): Model {
  const vents = [
    { wall: side(0.2), slots: 7 },
    { wall: front(0.3), slots: 4 },
  ].flatMap(({ wall, slots }) =>
    group(
      repeat(slots, (slot) => {
        const left = (slot - slots / 2) * 0.074 + 0.017;
        return patch(wall, [left, left + 0.04], [0.04, 0.15], unlit(tone(colour, -0.7)), 0.012);
      }),
      patch(wall, [-0.07, 0.07], [0.175, 0.21], unlit(tone(colour, -0.75)), 0.016),
    ),
  );
  return group(
    block([-0.3, 0.3], [0, 0.23], [-0.2, 0.2], colour),
    vents,
    block([-0.31, 0.31], [0.23, 0.26], [-0.21, 0.21], tone(colour, 0.12)),
    patch(level(0.26), [-0.285, 0.285], [-0.185, 0.185], tone(colour, -0.5), 0.02),
  );
}

export function crates(colour: string): Shot {
  const stack = (count: number, paint: string): Model =>
    repeat(count, (tier) => move(crate(paint), [0, tier * 0.26, 0], scatter(tier + count) * 6 - 3));
  return {
    objects: [
      move(stack(4, colour), [-0.36, 0, -0.3]),
      move(stack(3, PAINTS.yellow), [0.36, 0, -0.3]),
      move(stack(1, PAINTS.red), [0.1, 0, 0.4], 12),
    ],
    yaw: 30,
    pitch: 17,
  };
}

export function pallets(colour: string): Shot {
  const stack = repeat(5, (tier) =>
    move(pallet(1.2, 1, colour), [0, tier * 0.15, 0], scatter(tier) * 6),
  );
  return { objects: [stack], yaw: 36, pitch: 18 };
}

function coolBox(colour: string, half: number): Model {
  return group(
    block([-half, half], [0, 0.44], [-0.24, 0.24], colour, 0.06),
    patch(side(0.24), [0.03 - half, half - 0.03], [0.39, 0.42], unlit(CAVITY, 0.25)),
    block([-half - 0.015, half + 0.015], [0.42, 0.52], [-0.25, 0.26], PANEL, 0.035),
    patch(level(0.52), [0.07 - half, half - 0.07], [-0.17, 0.17], unlit(PLASTIC, 0.08), 0.04),
    pair((sign) =>
      block([sign * half * 0.55, sign * half * 0.7], [0.33, 0.48], [0.25, 0.275], PLASTIC),
    ),
    snowflake(inset(side(0.24), [0, 0.21], 0.1), PANEL),
    tube(
      [
        [half, 0.36, 0.11],
        [half + 0.04, 0.25, 0.11],
        [half + 0.04, 0.25, -0.11],
        [half, 0.36, -0.11],
      ],
      0.026,
      PANEL,
    ),
  );
}

export function coolBoxes(colour: string): Shot {
  const stack = group(
    coolBox(colour, 0.52),
    move(coolBox(PAINTS.orange, 0.33), [-0.05, 0.52, 0], 9),
  );
  return { objects: [stack], yaw: 32, pitch: 17 };
}
