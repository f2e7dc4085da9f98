import {sumBy, takeWhile} from 'es-toolkit';
import {useCallback, useRef, useState} from 'react';
import type Animated from 'react-native-reanimated';
import {useAnimatedRef, useReducedMotion, type AnimatedRef} from 'react-native-reanimated';
import {useDebouncedCallback} from 'use-debounce';
import type {RouteStop} from '@/shared/api/generated/api.schemas';

/** The row id of the content above the first stop. */
export const LIST_HEADER_ID = 'header';
const LAYOUT_DEBOUNCE_MS = 150;

export interface StopScrolling {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  setRowHeight: (rowId: string, height: number) => void;
  scrollToStop: (stopId: string) => void;
}

/**
 * Sums row heights, because the sortable list positions its rows with transforms that layout events omit.
 * Scrolls to `initialStopId` once its row has been laid out.
 */
export function useStopScrolling(
  stops: RouteStop[],
  initialStopId: string | undefined,
): StopScrolling {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const isMotionReduced = useReducedMotion();
  const [rowHeights] = useState(() => new Map<string, number>());
  const pendingStopId = useRef(initialStopId);

  function scrollToStop(stopId: string): void {
    if (!rowHeights.has(stopId)) {
      pendingStopId.current = stopId;
      return;
    }
    const rowIds = [LIST_HEADER_ID, ...stops.map(stop => stop.id)];
    const precedingIds = takeWhile(rowIds, id => id !== stopId);
    const y = sumBy(precedingIds, id => rowHeights.get(id) ?? 0);
    pendingStopId.current = undefined;
    scrollViewRef.current?.scrollTo({y, animated: !isMotionReduced});
  }

  const scrollToPendingStop = useDebouncedCallback(() => {
    if (pendingStopId.current) {
      scrollToStop(pendingStopId.current);
    }
  }, LAYOUT_DEBOUNCE_MS);

  const setRowHeight = useCallback(
    (rowId: string, height: number) => {
      rowHeights.set(rowId, height);
      scrollToPendingStop();
    },
    [rowHeights, scrollToPendingStop],
  );

  return {scrollViewRef, setRowHeight, scrollToStop};
}
