import { radius, size, space } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { MAX_CONTROL_TEXT_SCALE, styleHook } from '../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  isChosen?: boolean;
  icon?: IconName;
  endIcon?: IconName;
  role?: 'button' | 'radio';
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  isChosen = false,
  icon,
  endIcon,
  role = 'button',
  spokenLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = isChosen ? 'onInverse' : 'textSoft';
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'radio' ? isChosen : undefined}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isChosen && styles.chosen]}>
        {icon && <Icon name={icon} size={16} ink={ink} />}
        <Text
          size="small"
          weight="semibold"
          ink={ink}
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={14} ink={ink} />}
      </View>
    </Touchable>
  );
}

interface RowProps {
  /** One line that scrolls sideways from edge to edge, where otherwise the chips wrap. */
  scrolls?: boolean;
  children: ReactNode;
}

export function ChipRow({ scrolls, children }: RowProps): ReactNode {
  const styles = useStyles();
  if (!scrolls) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolling}
    >
      {children}
    </ScrollView>
  );
}

export interface ChoicesProps<Value> extends Pick<RowProps, 'scrolls'> {
  label: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One of a few. */
export function Choices<Value extends string | number>({
  label,
  options,
  nameOf,
  value,
  onChange,
  scrolls,
}: ChoicesProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow scrolls={scrolls}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={nameOf(option)}
            isChosen={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = styleHook((colors) => ({
  target: { minHeight: size.target, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: size.target,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
  chosen: { backgroundColor: colors.inverse, borderColor: colors.inverse },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  scrolling: { gap: space.sm, paddingHorizontal: space.lg },
}));
