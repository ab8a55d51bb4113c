import { space } from '@qaris/tokens';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styleHook } from '../theme';
import { Row } from './layout';

/** The part of a screen or sheet that scrolls. */
export function Body({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useStyles().body, { paddingBottom: space.xl + bottom }]}
    >
      {children}
    </ScrollView>
  );
}

/** Buttons pinned under the body, with an optional word above them. */
export function ActionBar({
  notice,
  children,
}: {
  notice?: ReactNode;
  children?: ReactNode;
}): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[useStyles().bar, { paddingBottom: Math.max(bottom, space.md) }]}>
      {notice}
      {children && <Row>{children}</Row>}
    </View>
  );
}

const useStyles = styleHook((colors) => ({
  body: { padding: space.lg, gap: space.lg },
  bar: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
