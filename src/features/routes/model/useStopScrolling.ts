import {sumBy, takeWhile} from 'es-toolkit';
import {useCallback, useRef, useState} from 'react';
import type Animated from 'react-native-reanimated';
import {useAnimatedRef, useReducedMotion, type AnimatedRef} from 'react-native-reanimated';
import {useDebouncedCallback} from 'use-debounce';
import type {RouteStop} from '@/shared/api/generated/api.schemas';

/** The row id of the content above the first stop. */
export const LIST_HEADER_ID = 'header';
const LAYOUT_DEBOUNCE_MS = 30;

export interface StopScrolling {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  setRowHeight: (rowId: string, height: number) => void;
  scrollToStop: (stopId: string) => void;
  /** Scrolls to the initial stop again, since the rows, list and panel get their sizes in any order. */
  restoreAnchor: () => void;
  /** Leaves the scroll position to the user. */
  clearAnchor: () => void;
}

/** Sums row heights, because the sortable list positions its rows with transforms that layout events omit. */
export function useStopScrolling(
  stops: RouteStop[],
  initialStopId: string | undefined,
): StopScrolling {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const isMotionReduced = useReducedMotion();
  const [rowHeights] = useState(() => new Map<string, number>());
  const anchorStopId = useRef(initialStopId);

  function getStopOffset(stopId: string): number {
    const rowIds = [LIST_HEADER_ID, ...stops.map(stop => stop.id)];
    const precedingIds = takeWhile(rowIds, id => id !== stopId);
    return sumBy(precedingIds, id => rowHeights.get(id) ?? 0);
  }

  function clearAnchor(): void {
    anchorStopId.current = undefined;
  }

  function scrollToStop(stopId: string): void {
    // A row that is not mounted yet becomes the anchor, so the list scrolls to it after its layout.
    anchorStopId.current = rowHeights.has(stopId) ? undefined : stopId;
    scrollViewRef.current?.scrollTo({y: getStopOffset(stopId), animated: !isMotionReduced});
  }

  const restoreAnchor = useDebouncedCallback(() => {
    if (anchorStopId.current) {
      scrollViewRef.current?.scrollTo({y: getStopOffset(anchorStopId.current), animated: false});
    }
  }, LAYOUT_DEBOUNCE_MS);

  const setRowHeight = useCallback(
    (rowId: string, height: number) => {
      rowHeights.set(rowId, height);
      restoreAnchor();
    },
    [rowHeights, restoreAnchor],
  );

  return {scrollViewRef, setRowHeight, scrollToStop, restoreAnchor, clearAnchor};
}
