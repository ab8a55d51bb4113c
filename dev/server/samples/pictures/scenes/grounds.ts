import { mix, PAINTS, PANEL } from '../drawing/colours';
import { group, level, move, repeat, unlit, type Model } from '../drawing/model';
import type { Span } from '../drawing/outlines';
import { patch } from '../drawing/solids';
import { containerShell, warehouseBuilding } from '../goods/enclosures';

const GROUND = level(0);
const ENDLESS: Span = [-600, 200];

export function highway(asphalt = '#565b66'): Model {
  return group(
    patch(GROUND, ENDLESS, [-14, 7.4], unlit('#6b5a48', 0.25)),
    patch(GROUND, ENDLESS, [-13, 6.4], asphalt),
    [-5.2, -3.6, -0.9, 0.6].flatMap((rut) =>
      patch(GROUND, ENDLESS, [rut, rut + 0.45], unlit('#10131a', 0.07)),
    ),
    [5.8, 2.2].flatMap((line) =>
      patch(GROUND, ENDLESS, [line, line + 0.16], unlit(PAINTS.yellow, 0.85)),
    ),
    repeat(18, (dash) =>
      patch(GROUND, [10 - dash * 5, 12.6 - dash * 5], [-2.35, -2.2], unlit(PANEL, 0.8)),
    ),
  );
}

function parkingBays(): Model {
  return repeat(5, (bay) =>
    patch(GROUND, [-18, 4], [bay * 4.4 - 6.7, bay * 4.4 - 6.56], unlit(PAINTS.yellow, 0.8)),
  );
}

export function loadingYard(): Model {
  return group(parkingBays(), move(warehouseBuilding('#41729f', 13), [4, 0, -24]));
}

export function quay(): Model {
  const colours = [PAINTS.red, PAINTS.blue, PAINTS.orange, PAINTS.teal, PAINTS.navy];
  return group(
    parkingBays(),
    repeat(16, (stack) =>
      repeat(1 + ((stack * 2) % 3 ? 1 : 0), (tier) => {
        const colour = mix(colours[(stack * 2 + tier) % colours.length]!, '#c9dbe8', 0.3);
        return move(containerShell(colour, 5), [stack * 6.4 - 88, tier * 2.6, -42]);
      }),
    ),
  );
}
