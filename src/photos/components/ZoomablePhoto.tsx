import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  size: { width: number; height: number };
  /** A swipe while the photo is not zoomed: 1 for the next photo, -1 for the previous one. */
  onSwipe: (step: 1 | -1) => void;
}

export function ZoomablePhoto({
  uri,
  label,
  size: { width, height },
  onSwipe,
}: ZoomablePhotoProps): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateToScale(targetScale: number): void {
    "worklet";
    const [limitX, limitY] = [(width * (targetScale - 1)) / 2, (height * (targetScale - 1)) / 2];
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -limitX, limitX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -limitY, limitY)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => animateToScale(scale.get()));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(() => animateToScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      animateToScale(scale.get());
    });
  const transform = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.untouchable, transform]}>
          <Image source={{ uri }} contentFit="contain" cachePolicy="memory" style={StyleSheet.absoluteFill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: "none" } });
