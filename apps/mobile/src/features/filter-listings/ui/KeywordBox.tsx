import { LONGEST_SEARCH } from '@qaris/contract';
import { tidyLine } from '@qaris/market';
import { useEffect, useState, type ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { SearchBox } from '@/shared/ui';
import type { ChangeFilters } from '../model/use-filters';

const TYPING_PAUSE_MS = 350;

interface Props {
  initial: string;
  autoFocus: boolean;
  onChange: ChangeFilters;
}

export function KeywordBox({ initial, autoFocus, onChange }: Props): ReactNode {
  const t = useT();
  const [typed, setTyped] = useState(initial);
  useEffect(() => {
    const pause = setTimeout(() => onChange({ q: tidyLine(typed) }), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed, onChange]);
  return (
    <SearchBox
      label={t('search.label')}
      placeholder={t('search.placeholder')}
      maxLength={LONGEST_SEARCH}
      autoFocus={autoFocus}
      value={typed}
      onChangeText={setTyped}
    />
  );
}
