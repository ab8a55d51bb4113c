import type { Policy } from '@qaris/market';
import type { ReactNode } from 'react';
import { currentLanguage } from '../i18n';
import { Section } from './headings';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function PolicySheet({
  policy,
  onClose,
}: {
  policy: Policy;
  onClose: () => void;
}): ReactNode {
  const language = currentLanguage();
  return (
    <Sheet title={policy.title[language]} onClose={onClose}>
      {policy.clauses.map(({ heading, text }) => (
        <Section key={heading.en} title={heading[language]}>
          <Text size="small" ink="textSoft">
            {text[language]}
          </Text>
        </Section>
      ))}
    </Sheet>
  );
}
