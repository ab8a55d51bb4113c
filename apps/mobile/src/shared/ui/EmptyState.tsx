import { space } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconDisc name={icon} tone="cold" size={72} />
      <Text role="heading" size="heading" isCentered>
        {title}
      </Text>
      {hint && (
        <Text size="small" ink="textSoft" isCentered>
          {hint}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button look="strong" isSmall {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: 56,
  },
  action: { marginTop: space.sm, minWidth: 160 },
});
