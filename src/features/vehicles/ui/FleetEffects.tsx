import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useThrottledCallback} from 'use-debounce';
import {invalidateResources, type Resource} from '@/shared/api/queryClient';
import {useServerEvent} from '@/shared/realtime/useServerEvent';
import {clearPings, storePings} from '../model/liveVehicleStore';

const MIN_REFETCH_INTERVAL_MS = 2000;

function useThrottledInvalidation(resource: Resource): () => void {
  const queryClient = useQueryClient();
  return useThrottledCallback(
    () => invalidateResources(queryClient, [resource]),
    MIN_REFETCH_INTERVAL_MS,
  );
}

/** Applies pings without a request, and refetches counts and lists when an online state changes. */
export function FleetEffects(): null {
  const invalidateVehicles = useThrottledInvalidation('vehicles');
  const invalidateDrivers = useThrottledInvalidation('drivers');

  useServerEvent('vehicle.ping', ({vehicles, hasOnlineChange}) => {
    storePings(vehicles);
    if (hasOnlineChange) {
      invalidateVehicles();
    }
  });
  useServerEvent('vehicle.changed', invalidateVehicles);
  useServerEvent('driver.presence', invalidateDrivers);
  useEffect(() => clearPings, []);

  return null;
}
