import { Search } from 'lucide-react';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type KeyboardEvent,
  type ReactNode,
} from 'react';
import { useT } from '@/shared/i18n';
import { cn } from '@/shared/lib/cn';
import { SHORTCUTS, useShortcut } from '@/shared/lib/shortcuts';
import { INPUT_CLASSES, KeyHint } from '@/shared/ui';

const TYPING_PAUSE_MS = 300;
const LONGEST_SEARCH = 100;

interface Props {
  searched: string;
  onSearch: (words: string) => void;
}

export function SearchBox({ searched, onSearch }: Props): ReactNode {
  const t = useT();
  const input = useRef<HTMLInputElement>(null);
  const [unsent, setUnsent] = useState<string | null>(null);

  function send(words: string): void {
    if (words !== searched) onSearch(words);
    setUnsent(null);
  }

  const onPause = useEffectEvent(send);
  useEffect(() => {
    if (unsent === null) return;
    const timer = setTimeout(() => onPause(unsent), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [unsent]);

  useShortcut('search', () => {
    input.current!.focus();
    input.current!.select();
  });

  /** Enter keeps the words and Escape clears them. Both give the keys back to the queue. */
  function leave({ key, currentTarget }: KeyboardEvent<HTMLInputElement>): void {
    if (key !== 'Enter' && key !== 'Escape') return;
    send(key === 'Enter' ? currentTarget.value : '');
    currentTarget.blur();
  }

  return (
    <div role="search" className="relative flex items-center text-text-faint">
      <Search className="pointer-events-none absolute start-3" />
      <input
        ref={input}
        role="searchbox"
        enterKeyHint="search"
        aria-label={t('queue.search')}
        placeholder={t('queue.search')}
        maxLength={LONGEST_SEARCH}
        className={cn(INPUT_CLASSES, 'min-h-target px-10 text-text lg:text-small')}
        value={unsent ?? searched}
        onChange={({ target }) => setUnsent(target.value)}
        onKeyDown={leave}
      />
      <KeyHint keys={SHORTCUTS.search} className="pointer-events-none absolute end-3" />
    </div>
  );
}
