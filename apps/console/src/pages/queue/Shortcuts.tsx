import { MODERATION_ACTIONS } from '@qaris/contract';
import { Keyboard } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { SHORTCUTS, useShortcut } from '@/shared/lib/shortcuts';
import { Button, Dialog, KeyHint, Keys } from '@/shared/ui';

/** The keys that have no button to stand on. */
const READING = [
  ['shortcuts.next', SHORTCUTS.next],
  ['shortcuts.previous', SHORTCUTS.previous],
  ['shortcuts.scroll', '↑ ↓'],
  ['shortcuts.photos', SHORTCUTS.photos],
] as const;

const GROUPS = {
  moving: [
    ...READING,
    ['shortcuts.version', SHORTCUTS.version],
    ['shortcuts.search', SHORTCUTS.search],
    ['queueTitle.open', SHORTCUTS.open],
    ['queueTitle.decided', SHORTCUTS.decided],
  ],
  deciding: [
    ...MODERATION_ACTIONS.map((action) => [`action.${action}`, SHORTCUTS[action]] as const),
    ['shortcuts.usualReason', '1–4'],
    ['shortcuts.confirm', 'enter'],
    ['shortcuts.undo', SHORTCUTS.undo],
  ],
} as const;

type Group = keyof typeof GROUPS;
type Row = (typeof GROUPS)[Group][number];

function KeyList({ rows }: { rows: readonly Row[] }): ReactNode {
  const t = useT();
  return (
    <dl className="space-y-2">
      {rows.map(([label, keys]) => (
        <div key={label} className="flex items-center justify-between gap-3">
          <dt>{t(label)}</dt>
          <dd>
            <Keys keys={keys} />
          </dd>
        </div>
      ))}
    </dl>
  );
}

export function MainShortcuts(): ReactNode {
  return <KeyList rows={READING} />;
}

export function ShortcutsButton({ className }: { className: string }): ReactNode {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);
  useShortcut('help', () => setIsOpen(true));
  return (
    <>
      <Button look="quiet" icon={Keyboard} className={className} onClick={() => setIsOpen(true)}>
        {t('shortcuts.title')}
        <KeyHint keys={SHORTCUTS.help} className="ms-auto -me-1 max-xl:hidden" />
      </Button>
      {isOpen && (
        <Dialog
          title={t('shortcuts.title')}
          description={t('shortcuts.hint')}
          className="max-w-xl"
          onClose={() => setIsOpen(false)}
        >
          <div className="grid gap-x-10 gap-y-6 sm:grid-cols-2">
            {(Object.keys(GROUPS) as Group[]).map((group) => (
              <div key={group}>
                <h3 className="mb-3 border-b pb-2 font-semibold">{t(`shortcuts.${group}`)}</h3>
                <KeyList rows={GROUPS[group]} />
              </div>
            ))}
          </div>
        </Dialog>
      )}
    </>
  );
}
