import { radius, size, space } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styleHook } from '../theme';
import { useFieldBox } from './Field';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  hint?: string;
  error?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the target. It is drawn here, because the system's follows only the system's direction. */
export function Toggle({ label, hint, error, isOn, isDisabled, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[useFieldBox(Boolean(error)), styles.row]}
    >
      <Column fills>
        <Text weight="semibold">{label}</Text>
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
  row: { minHeight: size.button, paddingVertical: space.sm },
  track: {
    width: 48,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  fixed: { opacity: 0.45 },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.onAction },
}));
