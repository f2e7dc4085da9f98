import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';
import {invalidateResources, type Resource} from '../api/queryClient';
import {useServerEvent} from './useServerEvent';

const DEBOUNCE_MS = 250;
const MAX_DELAY_MS = 2000;

/** Refetches what the server says has changed. A burst of events causes one refetch. */
export function useChangeInvalidation(): void {
  const queryClient = useQueryClient();
  const [changedResources] = useState(() => new Set<Resource>());
  const scheduleInvalidation = useDebouncedCallback(
    () => {
      invalidateResources(queryClient, [...changedResources]);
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
