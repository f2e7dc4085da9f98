import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {createThemedStyles} from '@/shared/theme/useTheme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps the edges of a view of `length`, magnified by `scale`, outside its frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function ZoomableImage({uri, label}: {uri: string; label: string}): ReactElement {
  const styles = useStyles();
  const frame = useSharedValue({width: 0, height: 0});
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: event => {
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    onUpdate: event => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, frame.get().width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, frame.get().height, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: clampOffset(offsetX.get(), frame.get().width, scale.get())},
      {translateY: clampOffset(offsetY.get(), frame.get().height, scale.get())},
      {scale: scale.get()},
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={event => frame.set(event.nativeEvent.layout)} style={styles.frame}>
        <Animated.View style={[styles.image, zoomStyle]}>
          <Image
            accessible
            aria-label={label}
            source={{uri}}
            resizeMode="contain"
            resizeMethod="scale"
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {flex: 1, overflow: 'hidden', backgroundColor: colors.scrim},
  image: {flex: 1},
}));
