import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {StaffUser} from '@/shared/api/generated/api.schemas';
import {listStaffUsers} from '@/shared/api/generated/staff';

export function useStaffList(): UseQueryResult<StaffUser[]> {
  return useQuery({
    queryKey: ['staff', 'list'],
    queryFn: async ({signal}) => (await listStaffUsers({signal})).items,
    meta: {dependsOn: ['staff'], isPersisted: true},
  });
}
