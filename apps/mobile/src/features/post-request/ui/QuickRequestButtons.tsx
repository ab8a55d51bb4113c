import { radius, space } from '@qaris/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { REQUEST_LOOKS } from '@/entities/request';
import { useT } from '@/shared/i18n';
import { styleHook } from '@/shared/theme';
import { Column, IconDisc, Row, Text, Touchable } from '@/shared/ui';

const BUTTONS = [
  { type: 'transport', name: 'needTruck' },
  { type: 'repair', name: 'brokeDown' },
] as const;

export function QuickRequestButtons(): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <Row align="stretch">
      {BUTTONS.map(({ type, name }) => (
        <Touchable
          key={type}
          onPress={() => router.push(`/new-request?type=${type}`)}
          style={styles.button}
        >
          <IconDisc name={REQUEST_LOOKS[type].icon} tone={REQUEST_LOOKS[type].tone} size={34} />
          <Column fills>
            <Text size="small" weight="bold" ink="onCharcoal">
              {t(`request.${name}`)}
            </Text>
            <Text size="caption" ink="onCharcoalSoft">
              {t(`request.${name}Hint`)}
            </Text>
          </Column>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = styleHook((colors) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm + 2,
    borderRadius: radius.card,
    backgroundColor: colors.charcoal,
  },
}));
