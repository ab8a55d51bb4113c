import * as Radix from '@radix-ui/react-dialog';
import { X } from 'lucide-react';
import { useRef, useState, type KeyboardEventHandler, type ReactNode } from 'react';
import { useT } from '../i18n';
import { cn } from '../lib/cn';
import { Button } from './Button';

interface Props {
  title: string;
  description?: string;
  className?: string;
  /** A stray click beside the dialog then leaves it open. */
  holdsInput?: boolean;
  onClose: () => void;
  onKeyDown?: KeyboardEventHandler;
  children: ReactNode;
}

/** Open for as long as it is drawn. It takes the focus itself, so that Enter presses nothing yet. */
export function Dialog({
  title,
  description,
  className,
  holdsInput,
  onClose,
  onKeyDown,
  children,
}: Props): ReactNode {
  const t = useT();
  const content = useRef<HTMLDivElement>(null);
  // Radix returns the focus to a trigger, and a dialog that a key opened has none.
  const [opener] = useState(document.activeElement as HTMLElement);
  return (
    <Radix.Root open onOpenChange={onClose}>
      <Radix.Portal>
        <Radix.Overlay className="fixed inset-0 z-30 flex overflow-y-auto bg-scrim p-3">
          <Radix.Content
            ref={content}
            className={cn(
              'm-auto w-full max-w-lg space-y-4 rounded-card border bg-card p-4 shadow-floating outline-none sm:p-6',
              className,
            )}
            {...(!description && { 'aria-describedby': undefined })}
            onKeyDown={onKeyDown}
            onInteractOutside={(event) => holdsInput && event.preventDefault()}
            onOpenAutoFocus={(event) => {
              event.preventDefault();
              content.current!.focus();
            }}
            onCloseAutoFocus={() => document.activeElement === document.body && opener.focus()}
          >
            <div className="flex items-start justify-between gap-3">
              <div>
                <Radix.Title className="text-heading font-bold">{title}</Radix.Title>
                {description && (
                  <Radix.Description className="text-text-soft">{description}</Radix.Description>
                )}
              </div>
              <Radix.Close asChild>
                <Button
                  look="quiet"
                  size="icon"
                  icon={X}
                  aria-label={t('common.close')}
                  className="-m-2"
                />
              </Radix.Close>
            </div>
            {children}
          </Radix.Content>
        </Radix.Overlay>
      </Radix.Portal>
    </Radix.Root>
  );
}
