import { ALUMINIUM, AMBER, CAVITY, PAINTS, PANEL, PLASTIC, RUBBER, tone } from '../drawing/colours';
import {
  front,
  glass,
  group,
  metal,
  pair,
  repeat,
  side,
  unlit,
  type Model,
  type Plane,
} from '../drawing/model';
import { along, arc, circle, polyline, rect, rounded, type Outline } from '../drawing/outlines';
import { block, decal, extrude, loop, patch, wire } from '../drawing/solids';
import { louvres } from '../goods/fittings';
import type { CabSize } from './dimensions';

const BEVEL = 0.13;
const WINDOW = glass('#0f2236');
const SEAT = unlit(CAVITY, 0.3);

/** How far forward the nose is at a height. */
function noseAt(nose: Outline, height: number): number {
  const above = Math.max(
    1,
    nose.findIndex(([, y]) => y >= height),
  );
  const [[lowX, lowY], [highX, highY]] = [nose[above - 1]!, nose[above]!];
  return along([lowX, highX], (height - lowY) / (highY - lowY));
}

function windscreen(face: Plane, half: number, { windscreen: [sill, top] }: CabSize): Model {
  const pane = rounded(polyline(-half, sill, half, sill, half - 0.03, top, 0.03 - half, top), 0.09);
  const shoulder = along([sill, top], 0.42);
  return group(
    decal(face, pane, WINDOW),
    pair((sign) =>
      group(
        patch(face, [sign * half * 0.25, sign * half * 0.75], [sill, shoulder], SEAT, 0.08),
        patch(
          face,
          [sign * half * 0.38, sign * half * 0.62],
          [shoulder + 0.01, along([sill, top], 0.64)],
          SEAT,
          0.05,
        ),
      ),
    ),
    wire(face, arc([half * 0.5, sill], 0.18, [10, 170]), 0.03, unlit(CAVITY, 0.6)),
    loop(face, pane, 0.035, RUBBER),
    [-0.6, 0.05].flatMap((x) =>
      wire(
        face,
        polyline(x, sill - 0.03, x + 0.2, sill + 0.06, x + 0.58, sill + 0.09),
        0.018,
        CAVITY,
      ),
    ),
  );
}

function grilleAndLamps(face: Plane, half: number, { grille, lamps: [low, high] }: CabSize): Model {
  const inner = half * 0.56;
  const slats = Math.round((grille[1] - grille[0]) / 0.13) + 1;
  return group(
    louvres(face, [-inner, inner], grille, slats, ALUMINIUM),
    loop(face, rect([-inner, inner], grille, 0.05), 0.025, PLASTIC),
    pair((sign) => {
      const [from, to] = [sign * (inner + 0.05), sign * half];
      const lens = rounded(polyline(from, low, to, low, to, high, from, high - 0.05), 0.04);
      return group(
        decal(face, lens, metal('#b9cfe0')),
        decal(
          face,
          circle([along([from, to], 0.38), (low + high) / 2 - 0.015], (high - low) * 0.3),
          unlit('#ffffff'),
        ),
        patch(face, [along([from, to], 0.76), to], [low, high - 0.015], unlit(AMBER), 0.02),
        loop(face, lens, 0.018, PLASTIC),
      );
    }),
  );
}

function bumper({ bumper: heights, halfWidth }: CabSize, colour: string): Model {
  const face = front(0.07);
  const middle = along(heights, 0.5);
  return group(
    block([-0.42, 0.07], heights, [-halfWidth, halfWidth + 0.02], colour, 0.07),
    patch(
      face,
      [-halfWidth * 0.55, halfWidth * 0.55],
      [middle - 0.075, middle + 0.075],
      CAVITY,
      0.04,
    ),
    pair((sign) =>
      patch(
        face,
        [sign * halfWidth * 0.66, sign * halfWidth * 0.84],
        [middle - 0.04, middle + 0.04],
        unlit('#fdf6dc'),
        0.03,
      ),
    ),
    patch(face, [-0.22, 0.22], [middle - 0.06, middle + 0.06], unlit(PANEL)),
    patch(face, [0.16, 0.22], [middle - 0.06, middle + 0.06], unlit(PAINTS.blue)),
    repeat(2, (i) =>
      patch(face, [i * 0.17 - 0.19, i * 0.17 - 0.05], [middle - 0.02, middle + 0.02], PLASTIC),
    ),
  );
}

function door(size: CabSize, colour: string): Model {
  const {
    nose,
    doorBack,
    back,
    halfWidth,
    windscreen: [sill, top],
    bumper: [, step],
  } = size;
  const flank = side(halfWidth);
  const [lowFront, highFront] = [noseAt(nose, sill) - 0.22, noseAt(nose, top) - 0.22];
  const pane = rounded(
    polyline(
      doorBack + 0.09,
      sill,
      lowFront,
      sill - 0.08,
      highFront,
      top - 0.06,
      doorBack + 0.09,
      top - 0.06,
    ),
    0.07,
  );
  const seam = polyline(
    doorBack,
    top - 0.04,
    doorBack,
    step - 0.08,
    lowFront + 0.02,
    step - 0.08,
    lowFront + 0.04,
    sill - 0.1,
  );
  return group(
    patch(flank, [back + BEVEL, lowFront], [sill - 0.33, sill - 0.3], unlit(PANEL, 0.3)),
    patch(flank, [back + BEVEL, lowFront], [sill - 0.42, sill - 0.33], unlit(CAVITY, 0.1)),
    wire(flank, seam, 0.013, tone(colour, -0.55)),
    decal(flank, pane, WINDOW),
    loop(flank, pane, 0.03, RUBBER),
    patch(flank, [doorBack + 0.1, doorBack + 0.32], [sill - 0.22, sill - 0.15], PLASTIC, 0.025),
  );
}

function mirror({ nose, halfWidth, windscreen: [sill, top] }: CabSize, sign: number): Model {
  const x = noseAt(nose, sill) - 0.3;
  const height = (top - sill) ** 2 * 0.7;
  return group(
    wire(
      front(x),
      polyline(-sign * halfWidth, sill - 0.04, -sign * (halfWidth + 0.17), sill + 0.08),
      0.035,
      RUBBER,
    ),
    extrude(
      front(x - 0.04),
      rect(
        [-sign * (halfWidth + 0.08), -sign * (halfWidth + 0.26)],
        [sill + 0.05, sill + 0.05 + height],
        0.04,
      ),
      0.08,
      PLASTIC,
    ),
  );
}

/** The cab without its face, which is all that shows from behind. */
export function cabShell(size: CabSize, colour: string): Model {
  const { nose, back, halfWidth } = size;
  const profile = rounded([...nose, [back, nose.at(-1)![1]], [back, nose[0]![1]]], 0.14);
  return group(
    mirror(size, -1),
    extrude(side(-halfWidth), profile, halfWidth * 2, colour, BEVEL),
    door(size, colour),
    mirror(size, 1),
  );
}

export function cab(size: CabSize, colour: string): Model {
  // The near edge is bevelled, so the flat of the nose is centred a little beyond the middle.
  const face: Plane = ([across, y]) => [noseAt(size.nose, y), y, -across - BEVEL / 3];
  const half = size.halfWidth - 0.1;
  return group(
    cabShell(size, colour),
    windscreen(face, half, size),
    grilleAndLamps(face, half, size),
    bumper(size, colour === PAINTS.white ? PAINTS.charcoal : tone(colour, -0.15)),
  );
}
