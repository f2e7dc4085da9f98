import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Route} from '@/shared/api/generated/api.schemas';
import {optimiseRoute, setStopOrder} from '@/shared/api/generated/routes';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {
  describeOptimisation,
  getStopIds,
  isRouteChanged,
  type OptimisationResult,
} from './describeOptimisation';
import {sortStops} from './stopOrder';
import type {ApplyEdit} from './usePendingEdits';

/** Covers the largest route when none of its travel times is stored yet. */
const OPTIMISE_TIMEOUT_MS = 240_000;

export interface Optimisation {
  /** The latest result that has window violations. */
  lateResult: OptimisationResult | null;
  lateStopsSheet: Disclosure;
  optimiseStops: (avoidTolls: boolean) => void;
  undoOptimisation: (result: OptimisationResult) => Promise<void>;
}

export function useOptimisation(route: Route, applyEdit: ApplyEdit): Optimisation {
  const {t} = useTranslation('routes');
  const [lateResult, setLateResult] = useState<OptimisationResult | null>(null);
  const lateStopsSheet = useDisclosure();

  async function undoOptimisation(result: OptimisationResult): Promise<void> {
    const stopIds = getStopIds(result.previousRoute);
    const {avoidTolls} = result.previousRoute;
    const {updatedAt} = result.route;
    lateStopsSheet.close();
    const isSaved = await applyEdit({
      type: 'reorder',
      sendRequest: () => setStopOrder(route.id, {stopIds, avoidTolls, updatedAt}),
      previewStops: stops => sortStops(stops, stopIds),
    });
    if (isSaved) {
      showToast(t('optimisation.undone'));
    }
  }

  function showResult(result: OptimisationResult): void {
    if (result.windowViolations.length > 0) {
      setLateResult(result);
      lateStopsSheet.open();
      return;
    }
    const undoAction = {
      label: t('optimisation.undo'),
      onPress: () => void undoOptimisation(result),
    };
    showToast(describeOptimisation(result), {
      action: isRouteChanged(result) ? undoAction : undefined,
    });
  }

  function optimiseStops(avoidTolls: boolean): void {
    void applyEdit({
      type: avoidTolls ? 'optimiseNoTolls' : 'optimise',
      async sendRequest(updatedAt) {
        const optimisation = await optimiseRoute(
          {routeId: route.id, avoidTolls, updatedAt},
          {timeout: OPTIMISE_TIMEOUT_MS},
        );
        showResult({...optimisation, previousRoute: route});
        return optimisation.route;
      },
    });
  }

  return {lateResult, lateStopsSheet, optimiseStops, undoOptimisation};
}
