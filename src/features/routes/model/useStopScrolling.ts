import {sumBy, takeWhile} from 'es-toolkit';
import {useCallback, useState} from 'react';
import type Animated from 'react-native-reanimated';
import {useAnimatedRef, useReducedMotion, type AnimatedRef} from 'react-native-reanimated';
import type {RouteStop} from '@/shared/api/generated/api.schemas';

/** The row id of the content above the first stop. */
export const LIST_HEADER_ID = 'header';

export interface StopScrolling {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  setRowHeight: (rowId: string, height: number) => void;
  scrollToStop: (stopId: string) => void;
}

/** Sums row heights, because the sortable list positions its rows with transforms that layout events omit. */
export function useStopScrolling(stops: RouteStop[]): StopScrolling {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const isMotionReduced = useReducedMotion();
  const [rowHeights] = useState(() => new Map<string, number>());

  function scrollToStop(stopId: string): void {
    const rowIds = [LIST_HEADER_ID, ...stops.map(stop => stop.id)];
    const precedingIds = takeWhile(rowIds, id => id !== stopId);
    const y = sumBy(precedingIds, id => rowHeights.get(id) ?? 0);
    scrollViewRef.current?.scrollTo({y, animated: !isMotionReduced});
  }

  return {
    scrollViewRef,
    setRowHeight: useCallback((rowId, height) => void rowHeights.set(rowId, height), [rowHeights]),
    scrollToStop,
  };
}
