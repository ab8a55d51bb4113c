import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';

export function Section({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm">
      <View>
        <Text role="heading" weight="bold">
          {title}
        </Text>
        {hint && (
          <Text size="small" ink="textFaint">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </Column>
  );
}

/** Opens a screen by saying what it asks, or what happens next. */
export function Headline({ title, hint }: { title: string; hint?: string }): ReactNode {
  return (
    <Column gap="xs">
      <Text role="heading" size="title">
        {title}
      </Text>
      {hint && (
        <Text size="small" ink="textSoft">
          {hint}
        </Text>
      )}
    </Column>
  );
}
