import { size, space } from '@qaris/tokens';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBadges } from '@/entities/notification';
import { useUserId } from '@/entities/session';
import { useT, withUnread } from '@/shared/i18n';
import { styleHook } from '@/shared/theme';
import { Badge, Icon, Text, Touchable } from '@/shared/ui';

const TABS = [
  { route: 'index', name: 'home', icon: 'home' },
  { route: 'categories', name: 'categories', icon: 'grid' },
  { route: 'requests', name: 'requests', icon: 'flash' },
  { route: 'chats', name: 'chats', icon: 'chatbubbles' },
  { route: 'account', name: 'account', icon: 'person' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { chats } = useBadges(useUserId());
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, name, icon }) => {
        const isCurrent = state.routes[state.index]?.name === route;
        const unread = name === 'chats' ? chats : 0;
        return (
          <Touchable
            key={route}
            role="tab"
            aria-label={withUnread(t(`tabs.${name}`), unread)}
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <Icon
              name={isCurrent ? icon : `${icon}-outline`}
              size={23}
              ink={isCurrent ? 'brand' : 'textFaint'}
            />
            <Text
              size="caption"
              weight={isCurrent ? 'bold' : 'regular'}
              ink={isCurrent ? 'text' : 'textFaint'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.15}
            >
              {t(`tabs.${name}`)}
            </Text>
            <Badge floats count={unread} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = styleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    minHeight: size.button,
    alignItems: 'center',
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
}));
