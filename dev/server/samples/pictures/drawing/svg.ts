import type { Point, Span } from './outlines';

export const WIDTH = 1200;
export const HEIGHT = 900;

export type Stop = readonly [offset: number, colour: string, opacity?: number];

/** A paint, and the markup that must come with it when it is a gradient. */
export interface Ink {
  paint: string;
  definition: string;
}

export function flat(colour: string): Ink {
  return { paint: colour, definition: '' };
}

function gradient(tag: string, attributes: string, stops: Stop[]): Ink {
  // The id spells out the gradient, so two that share an id are the same gradient.
  const id = `${tag}${attributes}${stops.join()}`.replace(/[^\w-]+/g, '_');
  const markup = stops.map(
    ([offset, colour, opacity = 1]) =>
      `<stop offset="${offset}" stop-color="${colour}" stop-opacity="${opacity}"/>`,
  );
  return {
    paint: `url(#${id})`,
    definition: `<${tag} id="${id}" ${attributes}>${markup.join('')}</${tag}>`,
  };
}

/** Evenly spaced colours from the top of a shape to its bottom. */
export function fade(...colours: string[]): Ink {
  const stops = colours.map((colour, index): Stop => [index / (colours.length - 1), colour]);
  return gradient('linearGradient', 'x2="0" y2="1"', stops);
}

export function sweep(from: Point, to: Point, stops: Stop[]): Ink {
  const [x1, y1, x2, y2] = [...from, ...to].map(Math.round);
  const line = `x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}"`;
  return gradient('linearGradient', `gradientUnits="userSpaceOnUse" ${line}`, stops);
}

function trace(points: Point[]): string {
  return `M${points.map(([x, y]) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`).join(' ')}`;
}

export function path(data: string, ink: Ink | string, attributes = ''): string {
  const { paint, definition } = typeof ink === 'string' ? flat(ink) : ink;
  return `${definition}<path d="${data}" fill="${paint}" ${attributes}/>`;
}

/** Many outlines as one element, which renders far faster than an element each. */
export function polygons(outlines: Point[][], ink: Ink | string, opacity = 1): string {
  const data = outlines.map((outline) => `${trace(outline)}Z`).join('');
  return path(data, ink, opacity < 1 ? `fill-opacity="${opacity}"` : '');
}

/** A polygon that bleeds a little, so no background shows between it and its neighbours. */
export function tile(outline: Point[], ink: Ink): string {
  return path(`${trace(outline)}Z`, ink, `stroke="${ink.paint}"`);
}

export function lines(runs: Point[][], colour: string, width: number, opacity = 1): string {
  const stroke = `stroke="${colour}" stroke-width="${width.toFixed(1)}" stroke-opacity="${opacity}"`;
  return path(runs.map(trace).join(''), 'none', stroke);
}

/** A strip across the whole picture. */
export function band([top, bottom]: Span, ink: Ink | string, opacity = 1): string {
  return path(`M0 ${top}H${WIDTH}V${bottom}H0Z`, ink, `fill-opacity="${opacity}"`);
}

/** A soft-edged ellipse. It stands in for a blur, which is slow. */
export function haze([x, y]: Point, [rx, ry]: Point, colour: string, opacity: number): string {
  const { paint, definition } = gradient('radialGradient', '', [
    [0, colour, opacity],
    [0.5, colour, opacity * 0.45],
    [1, colour, 0],
  ]);
  return `${definition}<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${paint}"/>`;
}

export function svgDocument(content: string, mirrored: boolean): string {
  const flip = mirrored ? `transform="matrix(-1 0 0 1 ${WIDTH} 0)"` : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <g stroke-linejoin="round" stroke-linecap="round" ${flip}>${content}</g>
  </svg>`;
}
