import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Vehicle} from '@/shared/api/generated/api.schemas';
import {listVehicles} from '@/shared/api/generated/vehicles';

/** Every active vehicle, ordered by rego. */
export function useVehicleList(): UseQueryResult<Vehicle[]> {
  return useQuery({
    queryKey: ['vehicles', 'list'],
    queryFn: async ({signal}) => (await listVehicles({signal})).items,
    meta: {dependsOn: ['vehicles', 'drivers'], isPersisted: true},
  });
}
