import { radius, shadow, space } from '@qaris/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { suspensionText, useMe } from '@/entities/session';
import { useIsOnline } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { styleHook } from '@/shared/theme';
import { Icon, showToast, Touchable } from '@/shared/ui';

export function PostButton({ clearsHomeBar }: { clearsHomeBar?: boolean }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  const t = useT();
  const me = useMe().data;
  const isOnline = useIsOnline();
  const obstacle = me?.status === 'suspended' ? suspensionText(me) : !isOnline && t('post.offline');
  return (
    <Touchable
      aria-label={t('post.title')}
      onPress={() => (obstacle ? showToast(obstacle, 'danger') : router.push('/post'))}
      style={[
        styles.button,
        Boolean(obstacle) && styles.barred,
        clearsHomeBar && { marginBottom: bottom },
      ]}
    >
      <Icon name="add" size={30} ink="onAction" />
    </Touchable>
  );
}

const useStyles = styleHook((colors) => ({
  button: {
    position: 'absolute',
    bottom: space.lg,
    end: space.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.action,
    boxShadow: shadow.floating,
  },
  barred: { backgroundColor: colors.textFaint },
}));
