import { group, inset, unlit, type Model, type Plane } from '../drawing/model';
import { circle, polyline, type Outline } from '../drawing/outlines';
import { decal, loop } from '../drawing/solids';

const BAR = polyline(0.02, 0, 0.08, -0.06, 0.42, -0.06, 0.48, 0, 0.42, 0.06, 0.08, 0.06);

function lying(bottom: number): Outline {
  return BAR.map(([x, y]) => [x, y + bottom]);
}

function standing(left: number, bottom: number): Outline {
  return BAR.map(([y, x]) => [x + left, y + bottom]);
}

/** Each of the seven segments, with the characters that light it. */
const SEGMENTS: [outline: Outline, litBy: string][] = [
  [lying(1), '02356789C'],
  [lying(0.5), '2345689-'],
  [lying(0), '0235689C'],
  [standing(0, 0.5), '045689C'],
  [standing(0, 0), '0268C'],
  [standing(0.5, 0.5), '01234789'],
  [standing(0.5, 0), '013456789'],
];

function digit(plane: Plane, character: string, colour: string): Model {
  return SEGMENTS.flatMap(([outline, litBy]) => {
    const slanted: Outline = outline.map(([x, y]) => [x + y * 0.08, y]);
    return decal(plane, slanted, unlit(colour, litBy.includes(character) ? 1 : 0.07));
  });
}

/** Whole degrees on a seven-segment display, 3 wide and 1 high. */
export function temperature(plane: Plane, celsius: number, colour: string): Model {
  const characters = [...celsius.toFixed(0).padStart(3)];
  return group(
    characters.flatMap((character, i) => digit(inset(plane, [i * 0.78, 0]), character, colour)),
    loop(plane, circle([2.44, 0.95], 0.07), 0.045, colour),
    digit(inset(plane, [2.64, 0.48], 0.54), 'C', colour),
  );
}
