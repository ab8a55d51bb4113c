import { radius, size, space } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { MAX_CONTROL_TEXT_SCALE, styleHook, useInk, useIsNarrowLayout, type Ink } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = {
  main: 'onAction',
  strong: 'onInverse',
  outlined: 'text',
  danger: 'danger',
  link: 'brand',
} satisfies Record<string, Ink>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  look?: keyof typeof INKS;
  icon?: IconName;
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Its share of a row's width. */
  flex?: number;
}

export function Button({
  label,
  onPress,
  look = 'main',
  icon,
  isSmall,
  isBusy,
  isDisabled,
  flex,
}: Props): ReactNode {
  const styles = useStyles();
  const ink = isDisabled ? 'textFaint' : INKS[look];
  const spinnerColor = useInk(ink);
  const isCompact = isSmall || look === 'link';
  // Where a row is short of room, each button starts from its label's width and drops its icon.
  const isCondensed = useIsNarrowLayout() && flex !== undefined;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[look],
        isDisabled && look !== 'link' && styles.disabled,
        isCondensed ? [styles.condensed, { flexGrow: flex }] : { flex },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      ) : (
        icon && !isCondensed && <Icon name={icon} ink={ink} size={isCompact ? 18 : 20} />
      )}
      <Text
        size={isCompact ? 'small' : 'body'}
        weight="semibold"
        ink={ink}
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = styleHook((colors) => ({
  button: {
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: size.target },
  condensed: { flexShrink: 1, alignSelf: 'stretch', paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  main: { backgroundColor: colors.action },
  strong: { backgroundColor: colors.inverse },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  danger: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.danger.edge },
  link: { paddingHorizontal: space.sm },
  disabled: { backgroundColor: colors.hairline, borderColor: colors.hairline },
}));
