import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Vehicle} from '@/shared/api/generated/api.schemas';
import {listVehicles} from '@/shared/api/generated/vehicles';

export const VEHICLE_LIST_QUERY_KEY = ['vehicles', 'list'];

/** Every active vehicle, ordered by rego. */
export function useVehicleList(): UseQueryResult<Vehicle[]> {
  return useQuery({
    queryKey: VEHICLE_LIST_QUERY_KEY,
    queryFn: async ({signal}) => (await listVehicles({signal})).items,
    subscribed: useIsFocused(),
    meta: {dependsOn: ['vehicles', 'drivers'], isPersisted: true},
  });
}
