import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Zooms around the fingers, and springs back on release so that swiping stays the pager's. */
export function PinchablePhoto({ url }: { url: string }): ReactNode {
  const scale = useSharedValue(1);
  const focus = useSharedValue([0, 0, 0]);
  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => focus.set([focalX, focalY, 0]))
    .onUpdate((event) => scale.set(Math.max(1, event.scale)))
    .onEnd(() => scale.set(withTiming(1)));
  const zoomed = useAnimatedStyle(() => ({
    transformOrigin: focus.get(),
    transform: [{ scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomed]}>
          <Image
            source={url}
            accessibilityLabel=""
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
