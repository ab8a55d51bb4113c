import { cva, type VariantProps } from 'class-variance-authority';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { cn } from '../lib/cn';
import { TONES } from './tones';

const buttonClasses = cva(
  'inline-flex min-h-target items-center justify-center gap-2 rounded-control font-semibold whitespace-nowrap enabled:active:opacity-75 disabled:opacity-70',
  {
    variants: {
      look: {
        main: 'bg-action text-on-action enabled:hover:brightness-90',
        outline: 'border border-outline bg-card enabled:hover:bg-sunken',
        danger: ['border enabled:hover:border-danger-ink', TONES.danger],
        quiet: 'text-text-soft enabled:hover:bg-hairline enabled:hover:text-text',
      },
      size: { regular: 'px-4', large: 'min-h-button px-6 text-body', icon: 'min-w-target' },
    },
    defaultVariants: { look: 'outline', size: 'regular' },
  },
);

export interface ButtonProps extends ComponentProps<'button'>, VariantProps<typeof buttonClasses> {
  icon?: LucideIcon;
  isBusy?: boolean;
}

export function Button({
  look,
  size,
  icon: Icon,
  isBusy,
  className,
  children,
  onClick,
  ...props
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={cn(buttonClasses({ look, size }), className)}
      // A busy button ignores presses. Disabling it would throw the keyboard's focus away.
      aria-disabled={isBusy}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      {...props}
    >
      {isBusy ? <LoaderCircle className="animate-spin" /> : Icon && <Icon />}
      {children}
    </button>
  );
}
