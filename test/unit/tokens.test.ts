import { colorRoles } from '@qaris/tokens';
import { expect, test } from 'vitest';
import { hex as contrast } from 'wcag-contrast';

test.each(['light', 'dark'])('text is readable on every %s ground', (scheme) => {
  const colors = colorRoles[scheme];
  const tones = Object.values(colors).filter((role) => role.ink);
  const grounds = [colors.page, colors.card, colors.sunken];
  const pairs = [
    ...[colors.text, colors.textSoft, colors.textFaint].flatMap((ink) =>
      [...grounds, ...tones.map(({ tint }) => tint)].map((ground) => [ink, ground]),
    ),
    ...tones.flatMap(({ ink, tint }) => [...grounds, tint].map((ground) => [ink, ground])),
    ...tones.map(({ tint }) => [colors.brand.ink, tint]),
    [colors.onAction, colors.action],
    [colors.onInverse, colors.inverse],
    [colors.onCharcoalSoft, colors.charcoal],
  ];
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});

test.each(['light', 'dark'])('inputs and switches have a contrast of 3 in %s', (scheme) => {
  const { control, page, card } = colorRoles[scheme];
  expect(contrast(control, page)).toBeGreaterThanOrEqual(3);
  expect(contrast(control, card)).toBeGreaterThanOrEqual(3);
});
