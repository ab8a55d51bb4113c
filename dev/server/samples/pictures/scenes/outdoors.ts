import type { Camera } from '../drawing/camera';
import type { Model } from '../drawing/model';
import { circle, rect, scatter, times } from '../drawing/outlines';
import { render } from '../drawing/render';
import { band, fade, haze, HEIGHT, polygons, WIDTH } from '../drawing/svg';
import { highway, loadingYard, quay } from './grounds';
import {
  cliff,
  clouds,
  crane,
  dunes,
  palms,
  pylons,
  ridge,
  shrubs,
  spire,
  towers,
} from './landmarks';

interface Landscape {
  /** Colours from the top down. */
  sky: string[];
  ground: string[];
  skyline: () => string[];
  /** What is near enough to need the camera's perspective. */
  setting: () => Model;
}

const LANDSCAPES = {
  desert: {
    sky: ['#2f86d6', '#8cc4ee', '#f6ead2'],
    ground: ['#efcb92', '#d9a35f'],
    skyline: () => [
      clouds(1, '#ffffff'),
      dunes(150, '#f3d3a0', 1),
      pylons('#6f6a70'),
      dunes(85, '#e9b06a', 4),
      shrubs('#9c8a4c'),
    ],
    setting: highway,
  },
  cliffs: {
    sky: ['#4a9bd8', '#a9d3ec', '#fde3bc'],
    ground: ['#e6c08e', '#c68f58'],
    skyline: () => [
      clouds(5, '#fff7ea'),
      cliff(480, 900, 150, '#d9b199'),
      cliff(-40, 330, 340, '#c67c48'),
      cliff(960, 1260, 270, '#cf8c58'),
      shrubs('#7d7a45'),
    ],
    setting: highway,
  },
  palms: {
    sky: ['#4fb0e0', '#b4e0ee', '#fbf3d5'],
    ground: ['#8fae58', '#cdb27a', '#c29d66'],
    skyline: () => [
      clouds(9, '#ffffff'),
      ridge(50, '#7fa578', 2),
      palms(
        times(9, (i) => i * 140 + 30),
        170,
        0.4,
      ),
      palms([50, 215, 990, 1150], 370, 0),
    ],
    setting: () => highway('#6c6a6a'),
  },
  city: {
    sky: ['#3d7fd0', '#9cc6ee', '#eef1f2'],
    ground: ['#cfc9bb', '#a9a395'],
    skyline: () => [
      clouds(3, '#ffffff'),
      towers(380, '#a9c3dd', '#e6f1fb', 4),
      spire(200, '#5f87b3'),
      towers(220, '#7f9fc0', '#dcecfa', 11),
      palms([40, 130, 1060, 1160], 110, 0.1),
    ],
    setting: highway,
  },
  mountains: {
    sky: ['#5b9bd5', '#c3def0', '#f0f5f2'],
    ground: ['#7c9c5c', '#56763f'],
    skyline: () => [
      ridge(430, '#86a5c2', 0.4),
      clouds(7, '#ffffff'),
      ridge(300, '#58858a', 2.2),
      haze([200, -110], [420, 60], '#ffffff', 0.6),
      ridge(160, '#3f7048', 5.9),
      shrubs('#2f5a35'),
    ],
    setting: highway,
  },
  dusk: {
    sky: ['#1f2660', '#6b4088', '#e5677a', '#ffc46b'],
    ground: ['#9a5f55', '#402f42'],
    skyline: () => [
      clouds(2, '#ffab91'),
      haze([1060, -90], [300, 200], '#ffe29a', 0.9),
      polygons([circle([1060, -100], 42)], '#fff4cf'),
      ridge(95, '#6e4268', 1),
      palms([60, 170], 260, 0.01),
    ],
    setting: () => highway('#3e384e'),
  },
  dock: {
    sky: ['#4b97dc', '#dcecf7'],
    ground: ['#c4c4c0', '#85888d'],
    skyline: () => [clouds(4, '#ffffff'), towers(70, '#b5c4d2', '#e6f1fb', 2)],
    setting: loadingYard,
  },
  port: {
    sky: ['#2b93c9', '#9dd5ea', '#f3f1e4'],
    ground: ['#b9bec2', '#757c86'],
    skyline: () => [
      clouds(6, '#ffffff'),
      band([-16, 1], '#3f8fb5'),
      crane(620, 270, '#dba79e'),
      crane(110, 430, '#d2604c'),
      crane(1030, 380, '#d2604c'),
    ],
    setting: quay,
  },
} satisfies Record<string, Landscape>;

export type OutdoorScene = keyof typeof LANDSCAPES;

/** Flecks that grow towards the camera, so that the ground does not look like flat paint. */
function grit(horizon: number, colour: string, seed: number): string {
  const flecks = times(220, (i) => {
    const nearness = scatter(i * 3 + seed);
    const [x, y] = [scatter(i * 7 + seed) * WIDTH, horizon + 20 + nearness * (HEIGHT - horizon)];
    return rect([x, x + 2 + nearness * 6], [y, y + 0.6 + nearness * 1.8]);
  });
  return polygons(flecks, colour, 0.13);
}

export function outdoors(scene: OutdoorScene, camera: Camera): string {
  const { sky, ground, skyline, setting } = LANDSCAPES[scene];
  const { horizon } = camera;
  return [
    band([0, horizon], fade(...sky)),
    band([horizon, HEIGHT], fade(...ground)),
    `<g transform="translate(0 ${horizon})">${skyline().join('')}</g>`,
    render(setting(), camera),
    grit(horizon + 50, '#ffffff', 1),
    grit(horizon + 50, '#000000', 2),
  ].join('');
}
