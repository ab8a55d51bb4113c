import { CircleCheck, TriangleAlert, X } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { useT } from '../i18n';
import { SHORTCUTS, useShortcut } from '../lib/shortcuts';
import { Button } from './Button';
import { KeyHint } from './Keys';
import { hideToast, useToast } from './toast';
import { UserText } from './UserText';

export function ToastHost(): ReactNode {
  const t = useT();
  const { toast } = useToast();
  // A toast can name a case, so it must not outlive its page.
  useEffect(() => hideToast, []);
  return (
    <div
      role="status"
      aria-live="polite"
      className="pointer-events-none fixed inset-x-3 bottom-20 z-20 flex justify-center lg:absolute lg:bottom-3"
    >
      {toast && (
        <div
          data-scheme="dark"
          className="pointer-events-auto flex max-w-2xl min-w-0 items-center gap-2 rounded-control border bg-sunken p-0.5 ps-4 text-text shadow-floating"
        >
          {toast.tone === 'success' ? (
            <CircleCheck className="text-success-ink" />
          ) : (
            <TriangleAlert className="text-warning-ink" />
          )}
          <p className="min-w-0 gap-2 py-1 sm:flex">
            <span className="max-w-full shrink-0 font-semibold">{toast.text}</span>{' '}
            {toast.subject && (
              <UserText isOneLine className="text-text-soft sm:max-w-56">
                {toast.subject}
              </UserText>
            )}
          </p>
          {toast.onUndo && <UndoButton onUndo={toast.onUndo} />}
          <Button
            look="quiet"
            size="icon"
            icon={X}
            aria-label={t('common.close')}
            onClick={hideToast}
          />
        </div>
      )}
    </div>
  );
}

function UndoButton({ onUndo }: { onUndo: () => void }): ReactNode {
  const t = useT();
  useShortcut('undo', onUndo);
  return (
    <Button
      look="quiet"
      className="px-3 text-brand-ink"
      aria-keyshortcuts={SHORTCUTS.undo}
      onClick={onUndo}
    >
      {t('decision.undo')}
      <KeyHint keys={SHORTCUTS.undo} />
    </Button>
  );
}
