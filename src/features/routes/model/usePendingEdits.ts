import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useMemo, useState} from 'react';
import {getRouteErrorMessage} from '@/entities/route/getRouteErrorMessage';
import {hasErrorCode} from '@/shared/api/ApiError';
import type {Route, RouteStop} from '@/shared/api/generated/api.schemas';
import {invalidateResources} from '@/shared/api/queryClient';
import {i18n} from '@/shared/i18n/i18n';
import {hideToast, showToast} from '@/shared/ui/feedback/toastStore';
import {renumberStops} from './stopOrder';
import {useRouteMutation, type RouteRequest} from './useRouteMutation';

export type EditType = 'optimise' | 'optimiseNoTolls' | 'reverse' | 'reorder' | 'add' | 'remove';

interface RouteEdit {
  type: EditType;
  sendRequest: RouteRequest;
  /** Shown until the server answers. It must be idempotent, since a refetch can deliver the result first. */
  previewStops?: (stops: RouteStop[]) => RouteStop[];
}

/** Resolves to false, after showing the cause, if the edit fails. */
export type ApplyEdit = (edit: RouteEdit) => Promise<boolean>;

interface PendingEdits {
  /** The saved stops with every pending preview applied. */
  stops: RouteStop[];
  pendingTypes: EditType[];
  applyEdit: ApplyEdit;
}

/** Previews never enter the cache, so dropping a failed edit rolls it back. */
export function usePendingEdits(route: Route): PendingEdits {
  const queryClient = useQueryClient();
  const {mutateAsync} = useRouteMutation(route.id);
  const [pendingEdits, setPendingEdits] = useState<RouteEdit[]>([]);

  const stops = useMemo(() => {
    let previewedStops = route.stops;
    for (const {previewStops} of pendingEdits) {
      previewedStops = previewStops ? renumberStops(previewStops(previewedStops)) : previewedStops;
    }
    return previewedStops;
  }, [route.stops, pendingEdits]);

  const applyEdit = useCallback<ApplyEdit>(
    async edit => {
      // An Undo that is still on offer belongs to the previous version of the route.
      hideToast();
      setPendingEdits(edits => [...edits, edit]);
      try {
        await mutateAsync(edit.sendRequest);
        return true;
      } catch (error) {
        const reloadAction = {
          label: i18n.t('actions.reload'),
          onPress: () => invalidateResources(queryClient, ['routes']),
        };
        showToast(getRouteErrorMessage(error), {
          isError: true,
          action: hasErrorCode(error, 'stale_update') ? reloadAction : undefined,
        });
        return false;
      } finally {
        setPendingEdits(edits => edits.filter(pendingEdit => pendingEdit !== edit));
      }
    },
    [mutateAsync, queryClient],
  );

  return {stops, pendingTypes: pendingEdits.map(edit => edit.type), applyEdit};
}
