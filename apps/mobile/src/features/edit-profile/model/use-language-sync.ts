import { useEffect } from 'react';
import { rememberMe, useMe } from '@/entities/session';
import { api, useIsOnline } from '@/shared/api';
import { currentLanguage, useT } from '@/shared/i18n';

/** Tells the server which language to write to this user in, whenever it can be reached. */
export function useLanguageSync(): void {
  useT();
  const language = currentLanguage();
  const known = useMe().data?.language;
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline && known && known !== language)
      api.updateMe({ body: { language } }).then(rememberMe, () => undefined);
  }, [isOnline, known, language]);
}
