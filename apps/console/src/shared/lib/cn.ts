import { radius, shadow, size, typeScale } from '@qaris/tokens';
import { extendTailwindMerge } from 'tailwind-merge';

/** Joins class names. Where two set the same property, the later one wins. */
export const cn = extendTailwindMerge({
  extend: {
    theme: {
      radius: Object.keys(radius),
      shadow: Object.keys(shadow),
      spacing: Object.keys(size),
      text: Object.keys(typeScale),
    },
  },
});
