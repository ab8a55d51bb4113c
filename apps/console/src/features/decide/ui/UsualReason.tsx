import type { ReactNode } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';
import { cn } from '@/shared/lib/cn';
import { Button, KeyHint, TONES } from '@/shared/ui';

interface Props {
  digit: string;
  text: string;
  isChosen: boolean;
  onChoose: () => void;
}

export function UsualReason({ digit, text, isChosen, onChoose }: Props): ReactNode {
  useHotkeys(digit, onChoose, { preventDefault: true });
  return (
    <Button
      aria-pressed={isChosen}
      aria-keyshortcuts={digit}
      className={cn(
        'justify-start px-3 py-1 text-start font-normal whitespace-normal',
        isChosen && TONES.brand,
      )}
      onClick={onChoose}
    >
      <KeyHint keys={digit} />
      {text}
    </Button>
  );
}
