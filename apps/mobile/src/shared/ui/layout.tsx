import { space } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useDirection } from '../i18n';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  fills?: boolean;
}

export function Column({ gap, align, fills, style, ...props }: Props): ReactNode {
  return (
    <View
      style={[{ gap: gap && space[gap], alignItems: align }, fills && { flex: 1 }, style]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wraps,
  spreads,
  style,
  ...props
}: Props & { wraps?: boolean; spreads?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[
        { flexDirection: 'row' },
        wraps && { flexWrap: 'wrap' },
        spreads && { justifyContent: 'space-between' },
        style,
      ]}
      {...props}
    />
  );
}

/** Lays its content out in the language's direction. The app's root needs one, and so does each modal. */
export function Directed({ style, ...props }: ViewProps): ReactNode {
  const direction = useDirection();
  // A phone reads the style, and a browser the attribute.
  return <View {...props} {...{ dir: direction }} style={[{ flex: 1, direction }, style]} />;
}
