@import 'tailwindcss' source('..');
@config '../../tailwind.config.ts';

@layer base {
  * {
    @apply border-hairline;
    scrollbar-width: thin;
  }

  body {
    @apply bg-page text-small text-text antialiased;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-brand-ink;
  }

  button:enabled {
    @apply cursor-pointer;
  }

  .lucide {
    @apply size-4.5 shrink-0;
  }
}
