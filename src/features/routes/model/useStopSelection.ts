import {useIsFocused} from '@react-navigation/native';
import {xor} from 'es-toolkit';
import {useCallback, useMemo, useState} from 'react';
import type {RouteStop} from '@/shared/api/generated/api.schemas';
import {useAndroidBack} from '@/shared/lib/useAndroidBack';

export interface StopSelection {
  /** In route order. Null outside selection mode. */
  selectedIds: string[] | null;
  startSelection: () => void;
  selectUnfinishedStops: () => void;
  toggleStop: (stop: RouteStop) => void;
  endSelection: () => void;
}

export function useStopSelection(stops: RouteStop[]): StopSelection {
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const selectedIds = useMemo(
    () => chosenIds && stops.map(stop => stop.id).filter(id => chosenIds.includes(id)),
    [chosenIds, stops],
  );
  const endSelection = (): void => setChosenIds(null);
  useAndroidBack(useIsFocused() && chosenIds !== null, endSelection);

  return {
    selectedIds,
    startSelection: () => setChosenIds([]),
    selectUnfinishedStops: () =>
      setChosenIds(stops.filter(stop => stop.isPrimary && !stop.isFinished).map(stop => stop.id)),
    toggleStop: useCallback(stop => setChosenIds(ids => xor(ids ?? [], [stop.id])), []),
    endSelection,
  };
}
