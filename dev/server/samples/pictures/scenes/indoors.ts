import { PAINTS, tone } from '../drawing/colours';
import { arc, polyline, rect, scatter, times, type Point } from '../drawing/outlines';
import { band, fade, haze, HEIGHT, lines, polygons, WIDTH } from '../drawing/svg';

const BENCH_EDGE = 280;

function hangingTools(): string {
  const spanners = times(5, (i) => {
    const x = 70 + i * 62;
    return [polyline(x, 92, x, 170 + i * 16), arc([x, 72], 17, [-50, 230])];
  });
  const screwdrivers = [PAINTS.red, PAINTS.yellow, PAINTS.red, PAINTS.sky].map((handle, i) => {
    const x = 940 + i * 62;
    return (
      lines([polyline(x, 130, x, 240 - i * 18)], '#aab6c2', 7) +
      lines([polyline(x, 66, x, 136)], tone(handle, -0.2), 24)
    );
  });
  return lines(spanners.flat(), '#9aa8b6', 13) + screwdrivers.join('');
}

function workbench(): string {
  const pegHoles = times(210, (i) => {
    const [x, y] = [(i % 30) * 40 + 18, Math.floor(i / 30) * 40 + 16];
    return rect([x, x + 6], [y, y + 6]);
  });
  const grain = times(28, (i) =>
    times(13, (step): Point => [
      step * 100,
      BENCH_EDGE + 14 + i * 22 + scatter(i) * 14 + Math.sin(step * 0.7 + i * 2) * 4,
    ]),
  );
  return [
    band([0, BENCH_EDGE], fade('#3d5a73', '#263a4d')),
    polygons(pegHoles, '#101b27', 0.55),
    hangingTools(),
    band([BENCH_EDGE, HEIGHT], fade('#b98650', '#e2b980', '#cf9f66')),
    lines(grain, '#7a4a20', 2, 0.14),
    lines(
      [440, 590, 790].map((y) => polyline(0, y, WIDTH, y)),
      '#5d3716',
      3,
      0.35,
    ),
    band([BENCH_EDGE - 12, BENCH_EDGE + 6], '#6d4826'),
  ].join('');
}

/** A paper sweep with a pool of light behind the subject. */
function studio(paper: string): string {
  const sweep = fade(tone(paper, -0.08), paper, tone(paper, 0.55), tone(paper, 0.3));
  return band([0, HEIGHT], sweep) + haze([600, 380], [520, 360], '#ffffff', 0.6);
}

export const INDOORS = {
  workbench,
  studio: (): string => studio('#b7cde0'),
  warmStudio: (): string => studio('#ecd5b5'),
};

export type IndoorScene = keyof typeof INDOORS;
