import type { ReactNode } from 'react';
import { useT } from '../i18n';
import mark from './mark.svg';

export function Brand({ wordsClassName }: { wordsClassName?: string }): ReactNode {
  const t = useT();
  return (
    <div className="flex items-center gap-3">
      <img src={mark} alt="" className="size-target rounded-control" />
      <p className={wordsClassName}>
        <span className="block text-heading leading-6 font-bold">{t('common.brand')}</span>
        <span className="block text-caption text-text-soft">{t('common.console')}</span>
      </p>
    </div>
  );
}
