import { space } from '@qaris/tokens';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { styleHook } from '../theme';
import type { Action } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Rows on one card, with hairlines between them. */
export function Menu({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title && (
        <Text role="heading" size="small" weight="semibold" ink="textSoft">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </Column>
  );
}

interface RowProps extends Action {
  icon: IconName;
  value?: string;
  /** A row that opens something has a chevron. One that acts at once does not. */
  kind?: 'opens' | 'acts' | 'destroys';
}

export function MenuRow({ icon, label, value, kind = 'opens', onPress }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} ink={kind === 'destroys' ? 'danger' : 'textSoft'} />
      <Text ink={kind === 'destroys' ? 'danger' : 'text'} style={styles.label}>
        {label}
      </Text>
      {value && (
        <Text size="small" ink="textFaint">
          {value}
        </Text>
      )}
      {kind === 'opens' && <Icon name="chevron-forward" size={18} ink="textFaint" />}
    </Touchable>
  );
}

const useStyles = styleHook((colors) => ({
  card: { padding: 0, gap: 0 },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
  row: {
    minHeight: 54,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  label: { flex: 1 },
}));
