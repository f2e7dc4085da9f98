import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';
import {getResourceFilters, invalidateResources, type Resource} from '../api/queryClient';
import {useServerEvent} from './useServerEvent';

const DEBOUNCE_MS = 250;
const MAX_DELAY_MS = 2000;

/** Refetches what the server says has changed. A burst of events causes one refetch. */
export function useChangeInvalidation(): void {
  const queryClient = useQueryClient();
  const [changedResources] = useState(() => new Set<Resource>());
  const scheduleInvalidation: () => void = useDebouncedCallback(
    () => {
      const resources = [...changedResources];
      // An invalidation cancels a running fetch, so under frequent events a slow one would never finish.
      if (queryClient.isFetching(getResourceFilters(resources)) > 0) {
        scheduleInvalidation();
        return;
      }
      invalidateResources(queryClient, resources);
      changedResources.clear();
    },
    DEBOUNCE_MS,
    {maxWait: MAX_DELAY_MS},
  );

  function markChanged(resource: Resource): void {
    changedResources.add(resource);
    scheduleInvalidation();
  }

  useServerEvent('booking.changed', () => markChanged('bookings'));
  useServerEvent('route.changed', () => markChanged('routes'));
}
