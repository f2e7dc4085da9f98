import {useMutation, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {xor} from 'es-toolkit';
import {useState} from 'react';
import type {DayPlanOptions} from '@/shared/api/generated/api.schemas';
import {getDayPlanOptions, startDayPlan} from '@/shared/api/generated/day-plans';

export interface PlanSetup {
  optionsQuery: UseQueryResult<DayPlanOptions>;
  selectedIds: string[];
  toggleVehicle: (vehicleId: string) => void;
  toggleAllVehicles: () => void;
  /** Null until a plan has been started. */
  planId: string | null;
  isStarting: boolean;
  startError: Error | null;
  startPlan: () => void;
  discardPlan: () => void;
}

export function usePlanSetup(date: string): PlanSetup {
  const optionsQuery = useQuery({
    queryKey: ['dayPlanOptions', date],
    queryFn: ({signal}) => getDayPlanOptions({date}, {signal}),
    meta: {dependsOn: ['bookings', 'routes', 'vehicles']},
  });
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const vehicleIds = optionsQuery.data?.vehicles.map(vehicle => vehicle.id) ?? [];
  const selectedIds = vehicleIds.filter(id => !excludedIds.includes(id));
  const startMutation = useMutation({
    mutationFn: () => startDayPlan({date, vehicleIds: selectedIds}),
  });

  return {
    optionsQuery,
    selectedIds,
    toggleVehicle: vehicleId => setExcludedIds(xor(excludedIds, [vehicleId])),
    toggleAllVehicles: () =>
      setExcludedIds(selectedIds.length === vehicleIds.length ? vehicleIds : []),
    planId: startMutation.data?.id ?? null,
    isStarting: startMutation.isPending,
    startError: startMutation.error,
    startPlan: startMutation.mutate,
    discardPlan: startMutation.reset,
  };
}
