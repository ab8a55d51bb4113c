import { mix, tone } from '../drawing/colours';
import {
  arc,
  polar,
  polyline,
  rect,
  scatter,
  times,
  type Outline,
  type Point,
} from '../drawing/outlines';
import { fade, haze, lines, path, polygons, WIDTH } from '../drawing/svg';

// Everything here is in pixels, with the horizon at y = 0 and the sky at negative y.

function standing(crest: Outline): Outline {
  return [...crest, [crest.at(-1)![0], 1], [crest[0]![0], 1]];
}

export function clouds(seed: number, colour: string): string {
  return times(4, (cloud) => {
    const [x, y] = [
      cloud * 330 + scatter(seed + cloud) * 200,
      -250 - scatter(seed + cloud * 7) * 240,
    ];
    return haze([x, y], [190, 24], colour, 0.6) + haze([x - 40, y - 16], [90, 28], colour, 0.7);
  }).join('');
}

export function dunes(height: number, colour: string, phase: number): string {
  const crest = times(61, (i): Point => [
    i * 20,
    -height * (0.6 + 0.3 * Math.sin(i * 0.17 + phase) + 0.1 * Math.sin(i * 0.41 + phase * 3)),
  ]);
  return polygons([standing(crest)], fade(mix(colour, '#b4622c', 0.35), tone(colour, 0.2)));
}

export function ridge(height: number, colour: string, seed: number): string {
  const crest = times(61, (i): Point => [
    i * 20,
    -height *
      (0.95 -
        0.42 * Math.abs(Math.sin(i * 0.11 + seed)) -
        0.12 * Math.abs(Math.sin(i * 0.37 + seed)) +
        scatter(i + seed) * 0.04),
  ]);
  const gullies = crest
    .filter((_, i) => i % 4 === 1)
    .map(([x, y]) => polyline(x, y, x + 26, y * 0.7, x + 70, y * 0.25, x + 8, y * 0.6));
  return (
    polygons([standing(crest)], fade(colour, tone(colour, 0.25))) +
    polygons(gullies, '#10243a', 0.09)
  );
}

/** A flat-topped escarpment above its slope of scree. */
export function cliff(left: number, right: number, height: number, colour: string): string {
  const across = (i: number): number =>
    left + ((right - left) * (i + scatter(i + right) * 0.8)) / 12;
  const top = times(12, (i): Point => [
    across(i),
    -height * (i % 11 ? 0.94 + scatter(i + left) * 0.06 : 0.78),
  ]);
  const foot = -height * 0.36;
  const face: Outline = [[left - 20, foot], ...top, [right + 20, foot]];
  const clefts = top
    .slice(1, -2)
    .map(([x, y], i) =>
      polyline(
        x,
        y,
        x + 8 + scatter(i) * 30,
        y * 0.9,
        x + scatter(i + 5) * 44,
        foot,
        x - 10,
        foot,
        x + 3,
        y * 0.7,
      ),
    );
  const strata = [0.6, 0.74].map((share) =>
    polyline(across(0), -height * share, across(11), 6 - height * share),
  );
  const shoulder = top.map(([x], i): Point => [x, foot - scatter(i * 3 + left) * height * 0.16]);
  const scree = standing([
    [left - height * 0.9, 0],
    [left - 20, foot],
    ...shoulder,
    [right + 20, foot],
    [right + height * 0.9, 0],
  ]);
  return [
    polygons([face], fade(tone(colour, 0.15), tone(colour, -0.1))),
    polygons(clefts, '#4a2018', 0.18),
    lines(strata, '#ffe9c9', 9, 0.12),
    polygons([scree], fade(colour, '#d9a974')),
  ].join('');
}

export function shrubs(colour: string): string {
  const tufts = times(70, (i) => {
    const nearness = scatter(i * 5) ** 2;
    return arc(
      [scatter(i * 11) * WIDTH, 4 + nearness * 110],
      3 + nearness * 13,
      [180, 360],
      10,
    ).map(([x, y], spike): Point => [x, y + (spike % 2) * (1 + nearness * 6)]);
  });
  return polygons(tufts, colour, 0.7);
}

function frond(crown: Point, length: number, degrees: number): Outline {
  const spine = (share: number): Point => {
    const [x, y] = polar(crown, length * share, degrees);
    return [x, y + length * 0.42 * share ** 2];
  };
  const edge = (turn: number): Outline =>
    times(15, (i) =>
      polar(
        spine(i / 14),
        length * (i % 2 ? 0.12 : 0.025) * Math.sin(0.3 + i / 5.2),
        degrees + turn,
      ),
    );
  return [...edge(55), ...edge(-55).toReversed()];
}

/** A row of date palms. `distance`, from 0 to 1, fades them into the air. */
export function palms(places: number[], height: number, distance: number): string {
  const crowns = places.map((x): Point => [
    x + scatter(x) * 30 - 15,
    -height * (0.75 + scatter(x + 1) * 0.35),
  ]);
  const hazy = (colour: string): string => mix(colour, '#cfe0d2', distance);
  const leaves = (count: number, start: number): Outline[] =>
    crowns.flatMap((crown) =>
      times(count, (i) =>
        frond(crown, height * 0.4, start - (i * (180 + start * 2)) / (count - 1)),
      ),
    );
  return [
    lines(
      crowns.map((crown, i) => [crown, [places[i]!, 4]]),
      hazy('#6d4c30'),
      height * 0.05,
    ),
    polygons(leaves(7, 22), hazy('#24572f')),
    distance ? '' : polygons(leaves(6, -2), '#4b8a3c'),
  ].join('');
}

export function towers(height: number, colour: string, windows: string, seed: number): string {
  const blocks = times(15, (i) => ({
    left: i * 84 - 30 + scatter(i + seed) * 24,
    width: 46 + scatter(i * 3 + seed) * 30,
    top: -height * (0.3 + scatter(i * 5 + seed) * 0.7),
  }));
  const floors = blocks.flatMap(({ left, width, top }) =>
    times(Math.floor(-top / 18), (floor) =>
      rect([left + 5, left + width * 0.62], [top + 9 + floor * 18, top + 14 + floor * 18]),
    ),
  );
  return [
    polygons(
      blocks.map(({ left, width, top }) => rect([left, left + width], [top, 1])),
      colour,
    ),
    polygons(
      blocks.map(({ left, width, top }) => rect([left + width * 0.7, left + width], [top, 1])),
      tone(colour, -0.14),
    ),
    polygons(floors, windows, 0.5),
  ].join('');
}

export function spire(x: number, colour: string): string {
  return path(
    `M${x - 42} 0Q${x - 30} -240 ${x} -440Q${x + 30} -240 ${x + 42} 0Z`,
    fade(colour, tone(colour, 0.4)),
  );
}

export function crane(x: number, height: number, colour: string): string {
  const scaled = (...coordinates: number[]): Outline =>
    polyline(...coordinates).map(([across, up]) => [x + across * height, -up * height]);
  const frame = [
    scaled(-0.16, 0, -0.16, 0.66, 0.12, 1, 0.16, 0.66, 0.16, 0),
    scaled(-0.45, 0.66, 0.8, 0.66),
    scaled(-0.16, 0.3, 0.16, 0.3, -0.16, 0.62),
  ];
  const stays = [scaled(-0.42, 0.66, 0.12, 1, 0.75, 0.66), scaled(0.12, 1, 0.45, 0.66, 0.45, 0.44)];
  return (
    lines(frame, colour, height * 0.028) +
    lines(stays, colour, 2.5) +
    polygons([scaled(0.36, 0.44, 0.54, 0.44, 0.54, 0.37, 0.36, 0.37)], '#4f7fae')
  );
}

export function pylons(colour: string): string {
  const masts = times(5, (i) => {
    const [x, height] = [WIDTH - 70 - i * 150 + i * i * 12, 190 - i * 32];
    return polyline(
      x - height * 0.1,
      0,
      x,
      -height,
      x + height * 0.1,
      0,
      x,
      -height * 0.8,
      x - height * 0.2,
      -height * 0.8,
      x + height * 0.2,
      -height * 0.8,
    );
  });
  return lines(masts, colour, 2.5, 0.6);
}
