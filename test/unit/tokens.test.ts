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
    [colors.onAction, colors.action],
    [colors.onInverse, colors.inverse],
    [colors.onCharcoalSoft, colors.charcoal],
  ];
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});
