import { radius, shadow, space } from '@qaris/tokens';
import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { styleHook } from '@/shared/theme';
import { Icon, showToast, Touchable } from '@/shared/ui';

export function startPosting(): void {
  if (onlineManager.isOnline()) router.push('/post');
  else showToast(t('post.offline'), 'danger');
}

export function PostButton({ clearsHomeBar }: { clearsHomeBar?: boolean }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <Touchable
      aria-label={useT()('post.title')}
      onPress={startPosting}
      style={[
        styles.button,
        !isOnline && styles.offline,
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
  offline: { backgroundColor: colors.textFaint },
}));
