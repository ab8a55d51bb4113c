import type { ReactNode } from 'react';
import { useIsNarrowLayout } from '../theme';
import { Column, Row } from './layout';

/** Content with a button beside it, or below it where the button would squeeze its text. */
export function ActionRow({
  action,
  children,
}: {
  action: ReactNode;
  children: ReactNode;
}): ReactNode {
  return useIsNarrowLayout() ? (
    <Column gap="md">
      {children}
      {action}
    </Column>
  ) : (
    <Row>
      <Column fills>{children}</Column>
      {action}
    </Row>
  );
}
