import type { Policy } from '@qaris/market';
import type { ReactNode } from 'react';
import { currentLanguage } from '../i18n';
import { Section } from './headings';
import { Text } from './Text';

export function PolicyClauses({ policy }: { policy: Policy }): ReactNode {
  const language = currentLanguage();
  return policy.clauses.map(({ heading, text }) => (
    <Section key={heading.en} title={heading[language]}>
      <Text size="small" ink="textSoft">
        {text[language]}
      </Text>
    </Section>
  ));
}
