import {useCallback, useState} from 'react';
import type {Route, RouteStop} from '@/shared/api/generated/api.schemas';
import {useOptimisation, type Optimisation} from './useOptimisation';
import {usePendingEdits, type EditType} from './usePendingEdits';
import {useStopEdits, type StopEdits} from './useStopEdits';
import {useStopSelection, type StopSelection} from './useStopSelection';

type EditorSheet = 'routeMenu' | 'stopMenu' | 'window' | 'sms' | 'export';

export interface RouteEditor {
  route: Route;
  /** The stops as they will be once the pending edits are saved. */
  stops: RouteStop[];
  pendingTypes: EditType[];
  edits: StopEdits;
  optimisation: Optimisation;
  selection: StopSelection;
  /** Highlighted on the map and in the list, and the subject of the stop sheets. */
  focusedStop: RouteStop | undefined;
  focusStop: (stopId: string) => void;
  openStopMenu: (stop: RouteStop) => void;
  visibleSheet: EditorSheet | null;
  openSheet: (sheet: EditorSheet) => void;
  closeSheet: () => void;
}

export function useRouteEditor(route: Route, initialBookingId: string | undefined): RouteEditor {
  const {stops, pendingTypes, applyEdit} = usePendingEdits(route);
  const [focusedStopId, setFocusedStopId] = useState(
    () => stops.find(stop => stop.isPrimary && stop.bookingId === initialBookingId)?.id,
  );
  const [visibleSheet, setVisibleSheet] = useState<EditorSheet | null>(null);

  const openStopMenu = useCallback((stop: RouteStop) => {
    setFocusedStopId(stop.id);
    setVisibleSheet('stopMenu');
  }, []);

  return {
    route,
    stops,
    pendingTypes,
    edits: useStopEdits(route.id, stops, applyEdit),
    optimisation: useOptimisation(route, applyEdit),
    selection: useStopSelection(stops),
    focusedStop: stops.find(stop => stop.id === focusedStopId),
    focusStop: setFocusedStopId,
    openStopMenu,
    visibleSheet,
    openSheet: setVisibleSheet,
    closeSheet: () => setVisibleSheet(null),
  };
}
