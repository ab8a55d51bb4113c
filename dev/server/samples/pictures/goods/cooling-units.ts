import { ALUMINIUM, COPPER, PANEL, PLASTIC, RUBBER } from '../drawing/colours';
import { front, group, inset, move, pair, side, unlit, type Model } from '../drawing/model';
import { rect } from '../drawing/outlines';
import type { Shot } from '../drawing/shot';
import { extrude, hose, patch } from '../drawing/solids';
import { fanOpening, label, louvres, snowflake } from './fittings';
import { pallet } from './supplies';

/** A truck's unit. The origin is the middle of its lower back edge, and it faces +x. */
export function noseUnit(width: number, trim: string, depth = 0.4): Model {
  const back = inset(front(0), [0, 0], width);
  const face = inset(back, [0, 0], 1, depth);
  const flank = inset(side(width / 2), [0, 0], width);
  return group(
    extrude(back, rect([-0.5, 0.5], [0, 0.36], 0.07), depth, PANEL, 0.035),
    patch(face, [-0.44, 0.44], [0.05, 0.315], PLASTIC, 0.05),
    pair((sign) => fanOpening(inset(face, [sign * 0.27, 0.182], 0.115))),
    patch(face, [-0.09, 0.09], [0.05, 0.315], trim),
    snowflake(inset(face, [0, 0.182], 0.065), PANEL),
    louvres(flank, [0.06, depth - 0.08], [0.14, 0.28], 4, ALUMINIUM),
    patch(flank, [0.06, depth - 0.08], [0.085, 0.11], trim),
  );
}

/** A trailer's tall diesel unit, placed like `noseUnit`. */
export function trailerUnit(trim: string): Model {
  const face = front(0.55);
  return group(
    extrude(front(0), rect([-1, 1], [0, 2.1], 0.24), 0.55, PANEL, 0.12),
    louvres(face, [-0.74, 0.74], [1.12, 1.86], 8),
    patch(face, [-0.16, 0.16], [1.06, 1.92], trim, 0.05),
    snowflake(inset(face, [0, 1.5], 0.12), PANEL),
    pair((sign) =>
      group(
        patch(face, [sign * 0.02, sign * 0.78], [0.22, 0.98], unlit(PLASTIC, 0.1), 0.06),
        patch(face, [sign * 0.08, sign * 0.12], [0.58, 0.78], PLASTIC),
        louvres(face, [sign * 0.2, sign * 0.7], [0.28, 0.48], 3, ALUMINIUM),
      ),
    ),
    label(inset(face, [0.36, 0.68], 0.32), trim),
    louvres(side(1), [0.08, 0.38], [1.12, 1.8], 8),
    patch(side(1), [0.1, 0.36], [0.5, 0.8], PLASTIC, 0.03),
    patch(side(1), [0.14, 0.32], [0.66, 0.76], unlit('#67e8f9')),
  );
}

export function looseNoseUnit(colour: string): Shot {
  const pipes = [COPPER, RUBBER].flatMap((pipe, i) =>
    hose(
      [
        [-0.2, 0.6, 0.3 - i * 0.15],
        [-0.2, 0.95, 0.3 - i * 0.15],
        [-0.3, 0.9, -0.3 - i * 0.2],
        [-0.4, 0.4, -0.4],
      ],
      0.035,
      pipe,
    ),
  );
  const unit = move(noseUnit(1.4, colour), [-0.24, 0.15, 0]);
  return { objects: [group(pallet(0.9, 1.55), pipes, unit)], yaw: 62, pitch: 15 };
}

export function looseTrailerUnit(colour: string): Shot {
  const unit = move(trailerUnit(colour), [-0.28, 0.15, 0]);
  return { objects: [group(pallet(1.1, 2.2), unit)], yaw: 58, pitch: 4 };
}
