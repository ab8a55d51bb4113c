import { Languages } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, setLanguage } from '../i18n';
import { Button } from './Button';

export function LanguageButton({ className }: { className?: string }): ReactNode {
  const other = useTranslation().i18n.language === 'ar' ? 'en' : 'ar';
  return (
    <Button
      look="quiet"
      icon={Languages}
      lang={other}
      className={className}
      onClick={() => setLanguage(other)}
    >
      {LANGUAGE_NAMES[other]}
    </Button>
  );
}
