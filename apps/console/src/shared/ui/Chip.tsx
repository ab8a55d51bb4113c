import type { ReactNode } from 'react';
import { cn } from '../lib/cn';
import { Button } from './Button';

interface Props {
  isChosen: boolean;
  onClick: () => void;
  children: ReactNode;
}

export function Chip({ isChosen, ...props }: Props): ReactNode {
  return (
    <Button
      aria-pressed={isChosen}
      className={cn(
        'rounded-pill',
        isChosen && 'border-inverse bg-inverse text-on-inverse enabled:hover:bg-inverse',
      )}
      {...props}
    />
  );
}
