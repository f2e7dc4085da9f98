import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Company} from '@/shared/api/generated/api.schemas';
import {getCompany} from '@/shared/api/generated/company';

export function useCompany(): UseQueryResult<Company> {
  return useQuery({
    queryKey: ['company'],
    queryFn: ({signal}) => getCompany({signal}),
    meta: {dependsOn: ['company'], isPersisted: true},
  });
}
