import { space } from '@qaris/tokens';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDirection } from '../i18n';
import { Touchable } from './Touchable';

const COLUMNS = 3;
const GAP = space.sm;
const HOLD_MS = 220;

interface Grid {
  count: number;
  /** A cell and its gap. */
  pitch: number;
  /** 1 where columns run to the right, and -1 where they run to the left. */
  sense: number;
}

interface Drag {
  key: string | null;
  /** Where each cell stands meanwhile, by key. */
  order: (string | null)[];
  x: number;
  y: number;
}

interface Props {
  labelOf: (index: number) => string;
  onPress: (index: number) => void;
  onMove: (from: number, to: number) => void;
  children: ReactElement[];
}

/** Square cells that are reordered by dragging sideways, or by holding and then dragging anywhere. */
export function SortableGrid({ labelOf, onPress, onMove, children }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const drag = useSharedValue<Drag | null>(null);
  const grid = {
    count: children.length,
    pitch: (width + GAP) / COLUMNS,
    sense: useDirection() === 'rtl' ? -1 : 1,
  };
  const keys = children.map(({ key }) => key);

  function drop(from: number, to: number): void {
    onMove(from, to);
    drag.set(null);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: Math.ceil(grid.count / COLUMNS) * grid.pitch - GAP }}
    >
      {children.map((child, index) => (
        <Cell
          key={child.key}
          index={index}
          keys={keys}
          grid={grid}
          drag={drag}
          label={labelOf(index)}
          onPress={onPress}
          onDrop={drop}
        >
          {child}
        </Cell>
      ))}
    </View>
  );
}

function placeOf(index: number, { pitch, sense }: Grid): { x: number; y: number } {
  'worklet';
  return { x: (index % COLUMNS) * pitch * sense, y: Math.floor(index / COLUMNS) * pitch };
}

function indexAt(x: number, y: number, { pitch, sense, count }: Grid): number {
  'worklet';
  const column = Math.min(COLUMNS - 1, Math.max(0, Math.round((x * sense) / pitch)));
  return Math.min(count - 1, Math.max(0, Math.round(y / pitch)) * COLUMNS + column);
}

interface CellProps {
  index: number;
  keys: Drag['order'];
  grid: Grid;
  drag: SharedValue<Drag | null>;
  label: string;
  onPress: Props['onPress'];
  onDrop: Props['onMove'];
  children: ReactNode;
}

function Cell({ index, keys, grid, drag, label, onPress, onDrop, children }: CellProps): ReactNode {
  const key = keys[index] ?? null;
  const wasDragged = useSharedValue(false);

  function drop(to: number): void {
    onDrop(index, to);
    setTimeout(() => wasDragged.set(false), HOLD_MS);
  }

  const pan = (): ReturnType<typeof Gesture.Pan> =>
    Gesture.Pan()
      .onStart(() => wasDragged.set(true))
      .onUpdate(({ translationX, translationY }) => {
        const home = placeOf(index, grid);
        const x = home.x + translationX;
        const y = home.y + translationY;
        const order = keys.filter((other) => other !== key);
        order.splice(indexAt(x, y, grid), 0, key);
        drag.set({ key, order, x, y });
      })
      .onEnd(() => scheduleOnRN(drop, drag.get()?.order.indexOf(key) ?? index));

  function press(): void {
    // Letting go of a mouse button after a drag also counts as a click.
    if (!wasDragged.get()) onPress(index);
  }

  const placed = useAnimatedStyle(() => {
    const current = drag.get();
    if (current?.key === key)
      return { zIndex: 1, transform: [{ translateX: current.x }, { translateY: current.y }] };
    const { x, y } = placeOf(current?.order.indexOf(key) ?? index, grid);
    return { zIndex: 0, transform: [{ translateX: withTiming(x) }, { translateY: withTiming(y) }] };
  });

  const side = grid.pitch - GAP;
  return (
    // An upward or downward move with no hold is left to the page, which scrolls.
    <GestureDetector
      gesture={Gesture.Race(pan().activeOffsetX([-12, 12]), pan().activateAfterLongPress(HOLD_MS))}
    >
      <Animated.View
        style={[{ position: 'absolute', start: 0, width: side, height: side }, placed]}
      >
        <Touchable aria-label={label} onPress={press} style={{ flex: 1 }}>
          {children}
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}
