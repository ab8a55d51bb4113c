import { radius, space } from '@qaris/tokens';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { styleHook } from '../theme';
import { Column, Row } from './layout';
import { Text } from './Text';

const DOT = 12;

/** Stops from first to last: filled dots, then a hollow orange one, on a dashed line. */
export function RouteLine({ stops }: { stops: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {stops.map((stop, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <View style={styles.link}>
              {/* iOS cannot dash one side of a border. */}
              {[0, 1, 2].map((dash) => (
                <View key={dash} style={styles.dash} />
              ))}
            </View>
          )}
          <Row gap="md">
            <View style={[styles.dot, index > 0 && index === stops.length - 1 && styles.lastDot]} />
            <Column fills>
              <Text weight="semibold" isQuoted>
                {stop}
              </Text>
            </Column>
          </Row>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = styleHook((colors) => ({
  dot: { width: DOT, height: DOT, borderRadius: radius.pill, backgroundColor: colors.text },
  lastDot: { backgroundColor: colors.card, borderWidth: 3, borderColor: colors.brand.ink },
  link: { width: DOT, alignItems: 'center', gap: 2, marginVertical: -space.xs },
  dash: { width: 2, height: 4, backgroundColor: colors.outline },
}));
