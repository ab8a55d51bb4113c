import { radius, size, space } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styleHook } from '../theme';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  hint?: string;
  error?: string;
  isOn: boolean;
  isDisabled?: boolean;
  /** Inside a `Menu`, which draws the border. */
  isMenuRow?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the target. It is drawn here, because the system's follows only the system's direction. */
export function Toggle({
  label,
  hint,
  error,
  isOn,
  isDisabled,
  isMenuRow,
  onChange,
}: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[
        styles.row,
        isMenuRow ? styles.menuRow : styles.box,
        Boolean(error) && styles.invalid,
      ]}
    >
      <Column fills>
        <Text weight={isMenuRow ? 'regular' : 'semibold'}>{label}</Text>
        {(error ?? hint) && (
          <Text size="caption" ink={error ? 'danger' : 'textFaint'}>
            {error ?? hint}
          </Text>
        )}
      </Column>
      <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.fixed]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = styleHook((colors) => ({
  row: {
    minHeight: size.button,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  menuRow: { paddingHorizontal: space.lg },
  box: {
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger.ink },
  track: {
    width: 48,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  fixed: { opacity: 0.45 },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.onAction },
}));
