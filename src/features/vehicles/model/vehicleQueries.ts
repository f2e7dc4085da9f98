import {skipToken, useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {VEHICLE_LIST_QUERY_KEY} from '@/entities/vehicle/useVehicleList';
import type {Trail, Vehicle, VehicleLoad} from '@/shared/api/generated/api.schemas';
import {getTrail} from '@/shared/api/generated/tracking';
import {getVehicle, getVehicleLoad} from '@/shared/api/generated/vehicles';
import {useToday} from '@/shared/lib/useToday';

const LIVE_TRAIL_INTERVAL_MS = 30_000;

export function getVehicleQueryKey(vehicleId: string | undefined): unknown[] {
  return ['vehicles', 'detail', vehicleId];
}

/** Starts from the cached list, so that a vehicle opens at once and offline. */
export function useVehicle(vehicleId: string | undefined): UseQueryResult<Vehicle> {
  const listState = useQueryClient().getQueryState<Vehicle[]>(VEHICLE_LIST_QUERY_KEY);
  return useQuery({
    queryKey: getVehicleQueryKey(vehicleId),
    queryFn: vehicleId ? ({signal}) => getVehicle(vehicleId, {signal}) : skipToken,
    initialData: () => listState?.data?.find(vehicle => vehicle.id === vehicleId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    staleTime: 0,
    meta: {dependsOn: ['vehicles', 'drivers'], isPersisted: true},
  });
}

export function useVehicleLoad(vehicleId: string): UseQueryResult<VehicleLoad> {
  const date = useToday();
  return useQuery({
    queryKey: ['vehicles', 'load', vehicleId, date],
    queryFn: ({signal}) => getVehicleLoad(vehicleId, {date}, {signal}),
    meta: {dependsOn: ['vehicles', 'bookings', 'routes'], isPersisted: true},
  });
}

export function useTrail(vehicleId: string, date: string, isLive: boolean): UseQueryResult<Trail> {
  return useQuery({
    queryKey: ['vehicles', 'trail', vehicleId, date],
    queryFn: ({signal}) => getTrail(vehicleId, {date}, {signal}),
    refetchInterval: isLive && LIVE_TRAIL_INTERVAL_MS,
  });
}
