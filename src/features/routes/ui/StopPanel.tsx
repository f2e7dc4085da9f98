import BottomSheet from '@gorhom/bottom-sheet';
import {useEffect, useMemo, useRef, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {useBottomInset} from '@/shared/ui/layout/useBottomInset';
import {useSheetStyles} from '@/shared/ui/sheets/useSheetStyles';
import {SNAP_INDEXES, StopPanelHandle} from './StopPanelHandle';

export const PANEL_HEIGHT_PERCENT = 56;
/** The handle and the toolbar. */
const COLLAPSED_HEIGHT = 80;

interface StopPanelProps {
  /** A collapsed panel opens when this changes. */
  focusedStopId: string | undefined;
  children: ReactNode;
}

/** The sheet over the map. Only its handle drags it, since a drag on the list scrolls or reorders. */
export function StopPanel({focusedStopId, children}: StopPanelProps): ReactElement {
  const sheetStyles = useSheetStyles();
  const bottomInset = useBottomInset();
  const sheet = useRef<BottomSheet>(null);
  const snapIndex = useSharedValue(SNAP_INDEXES.half);
  const topOffset = useSharedValue(0);
  const snapPoints = useMemo(
    () => [COLLAPSED_HEIGHT + bottomInset, `${PANEL_HEIGHT_PERCENT}%`, '100%'],
    [bottomInset],
  );
  // The sheet extends `topOffset` below the screen. The list ends above that, so it scrolls at any height.
  const visibleAreaStyle = useAnimatedStyle(() => ({marginBottom: topOffset.get()}));

  useEffect(() => {
    if (focusedStopId && snapIndex.get() < SNAP_INDEXES.half) {
      sheet.current?.snapToIndex(SNAP_INDEXES.half);
    }
  }, [focusedStopId, snapIndex]);

  return (
    <BottomSheet
      ref={sheet}
      index={SNAP_INDEXES.half}
      snapPoints={snapPoints}
      animatedIndex={snapIndex}
      animatedPosition={topOffset}
      animateOnMount={false}
      enableDynamicSizing={false}
      enableOverDrag={false}
      enableContentPanningGesture={false}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      handleComponent={StopPanelHandle}
      backgroundStyle={sheetStyles.background}>
      <Animated.View style={[styles.content, visibleAreaStyle]}>{children}</Animated.View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
