import { radius, space } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styleHook, type Ink } from '../theme';
import { Section } from './headings';
import { Row } from './layout';
import { Text } from './Text';

export interface Tile {
  label: string;
  value: string | null | undefined;
  ink?: Ink;
  isWide?: boolean;
}

/** Facts in two columns under a title. Those with no value are left out. */
export function Tiles({ title, tiles }: { title: string; tiles: Tile[] }): ReactNode {
  const styles = useStyles();
  const stated = tiles.filter(({ value }) => value);
  if (stated.length === 0) return null;
  return (
    <Section title={title}>
      <Row wraps align="stretch">
        {stated.map(({ label, value, ink, isWide }) => (
          <View key={label} accessible style={[styles.tile, isWide && styles.wide]}>
            <Text size="caption" ink="textFaint">
              {label}
            </Text>
            <Text weight="semibold" ink={ink} isQuoted>
              {value}
            </Text>
          </View>
        ))}
      </Row>
    </Section>
  );
}

const useStyles = styleHook((colors) => ({
  wide: { flexBasis: '100%' },
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
