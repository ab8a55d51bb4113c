import { radius, shadow, size, space } from '@qaris/tokens';
import { useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styleHook } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { useToast } from './toast';

const SHOWN_FOR_MS = { success: 2500, danger: 5000 };

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: null }), SHOWN_FOR_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  // Under the top bar, where no keyboard or action bar can cover it.
  return (
    <Row
      role="alert"
      style={[
        styles.toast,
        { top: top + size.button + space.md },
        !toast.action && styles.passThrough,
      ]}
    >
      <Icon name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'} ink="onInverse" />
      <Text size="small" weight="semibold" ink="onInverse" style={styles.text}>
        {toast.text}
      </Text>
      {toast.action && <Button isSmall look="outlined" {...toast.action} />}
    </Row>
  );
}

const useStyles = styleHook((colors) => ({
  toast: {
    position: 'absolute',
    start: space.md,
    end: space.md,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.inverse,
    boxShadow: shadow.floating,
  },
  passThrough: { pointerEvents: 'none' },
  text: { flex: 1 },
}));
