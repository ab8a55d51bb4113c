import { size, space } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../api/connection';
import { useT } from '../i18n';
import { goBack } from '../lib/navigation';
import { MAX_CONTROL_TEXT_SCALE, styleHook } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  /** A name, or whatever else stands in its place. */
  title: ReactNode;
  /** A tab has no way back. */
  isTab?: boolean;
  onBack?: () => void;
  /** Buttons at the far end of the top bar. */
  tools?: ReactNode;
  /** Controls that stay under the top bar. */
  pinned?: ReactNode;
  children: ReactNode;
}

/** The frame of every page: a top bar, the offline banner, and content that clears the keyboard. */
export function Screen({
  title,
  isTab,
  onBack = goBack,
  tools,
  pinned,
  children,
}: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.top, { paddingTop: top }]}>
        <Row gap="xs" style={[styles.bar, isTab && styles.tabBar]}>
          {!isTab && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
          <View style={styles.title}>
            {typeof title === 'string' ? (
              <Text
                role="heading"
                size={isTab ? 'title' : 'heading'}
                numberOfLines={1}
                adjustsFontSizeToFit
                minimumFontScale={0.75}
                maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
              >
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          {tools}
        </Row>
        {pinned && <View style={styles.pinned}>{pinned}</View>}
      </View>
      {!isOnline && (
        <Row role="status" wraps style={styles.offline}>
          <Icon name="cloud-offline-outline" size={16} ink="warning" />
          <Text size="small" weight="bold" ink="warning">
            {t('common.offline')}
          </Text>
          <Text size="caption" ink="warning">
            {t('common.offlineBanner')}
          </Text>
        </Row>
      )}
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = styleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  top: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.hairline },
  bar: { minHeight: size.target + space.md, paddingHorizontal: space.sm },
  tabBar: { paddingStart: space.lg },
  title: { flex: 1 },
  pinned: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.xs },
  offline: {
    justifyContent: 'center',
    rowGap: 0,
    padding: space.xs,
    backgroundColor: colors.warning.tint,
  },
}));
