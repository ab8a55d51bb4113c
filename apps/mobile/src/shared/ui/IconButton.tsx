import { radius, size } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { styleHook, type Ink } from '../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props extends Action {
  icon: IconName;
  ink?: Ink;
  /** A disc behind the icon: dark over a photo, or orange for a main action. */
  disc?: 'scrim' | 'action';
  isDisabled?: boolean;
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  ink,
  disc,
  isDisabled,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, disc && styles[disc], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={disc ? 20 : 24} ink={disc ? 'onAction' : ink} />
      {children}
    </Touchable>
  );
}

const useStyles = styleHook((colors) => ({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  scrim: { backgroundColor: colors.scrim },
  action: { backgroundColor: colors.action },
  disabled: { opacity: 0.35 },
}));
