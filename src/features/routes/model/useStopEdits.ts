import {useLayoutEffect, useMemo, useRef} from 'react';
import type {RouteStop} from '@/shared/api/generated/api.schemas';
import {addStop, removeStop, reverseRoute, setStopOrder} from '@/shared/api/generated/routes';
import {i18n} from '@/shared/i18n/i18n';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {requestConfirmation} from '@/shared/ui/sheets/confirmationStore';
import {getStopTitle} from './describeStop';
import {getMovedStopIds, sortStops, type MoveOffset} from './stopOrder';
import type {ApplyEdit} from './usePendingEdits';

export interface StopEdits {
  reorderStops: (stopIds: string[]) => Promise<boolean>;
  moveStop: (stop: RouteStop, offset: MoveOffset) => Promise<void>;
  reverseStops: () => Promise<void>;
  addOtherEnd: (stop: RouteStop) => Promise<void>;
  confirmRemoval: (stop: RouteStop) => Promise<void>;
}

function requestRemovalConfirmation(stop: RouteStop): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('routes:removal.title', {name: getStopTitle(stop)}),
    message:
      stop.booking && stop.isPrimary
        ? i18n.t('routes:removal.bookingMessage', {ref: stop.booking.ref})
        : i18n.t('routes:removal.stopMessage'),
    confirmLabel: i18n.t('routes:stop.remove'),
    isDestructive: true,
  });
}

function createStopEdits(
  routeId: string,
  getStops: () => RouteStop[],
  applyEdit: ApplyEdit,
): StopEdits {
  function reorderStops(stopIds: string[]): Promise<boolean> {
    return applyEdit({
      type: 'reorder',
      sendRequest: updatedAt => setStopOrder(routeId, {stopIds, updatedAt}),
      previewStops: currentStops => sortStops(currentStops, stopIds),
    });
  }

  async function moveStop(stop: RouteStop, offset: MoveOffset): Promise<void> {
    const stopIds = getMovedStopIds(getStops(), stop.id, offset);
    if (stopIds && (await reorderStops(stopIds))) {
      showToast(i18n.t('routes:stop.moved', {name: getStopTitle(stop), seq: stop.seq + offset}));
    }
  }

  async function reverseStops(): Promise<void> {
    const isSaved = await applyEdit({
      type: 'reverse',
      sendRequest: updatedAt => reverseRoute(routeId, {updatedAt}),
    });
    if (isSaved) {
      showToast(i18n.t('routes:editor.reversed'));
    }
  }

  async function addOtherEnd({bookingId, kind}: RouteStop): Promise<void> {
    if (bookingId === null) {
      return;
    }
    const isSaved = await applyEdit({
      type: 'add',
      sendRequest: updatedAt => addStop(routeId, {type: 'other_end', bookingId, updatedAt}),
      previewStops: currentStops =>
        currentStops.map(stop =>
          stop.bookingId === bookingId ? {...stop, missingOtherEnd: null} : stop,
        ),
    });
    if (isSaved) {
      showToast(i18n.t(`routes:otherEndOf.${kind}.added`));
    }
  }

  async function confirmRemoval(stop: RouteStop): Promise<void> {
    if (!(await requestRemovalConfirmation(stop))) {
      return;
    }
    const isSaved = await applyEdit({
      type: 'remove',
      sendRequest: updatedAt => removeStop(routeId, stop.id, {updatedAt}),
      previewStops: currentStops => currentStops.filter(({id}) => id !== stop.id),
    });
    if (isSaved) {
      showToast(i18n.t('routes:removal.done'));
    }
  }

  return {reorderStops, moveStop, reverseStops, addOtherEnd, confirmRemoval};
}

/** The result keeps its identity when `stops` changes, because every memoised row receives it. */
export function useStopEdits(routeId: string, stops: RouteStop[], applyEdit: ApplyEdit): StopEdits {
  const latestStops = useRef(stops);
  useLayoutEffect(() => {
    latestStops.current = stops;
  }, [stops]);
  return useMemo(
    () => createStopEdits(routeId, () => latestStops.current, applyEdit),
    [routeId, applyEdit],
  );
}
