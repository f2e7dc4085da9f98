import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Customer} from '@/shared/api/generated/api.schemas';
import {getCustomer} from '@/shared/api/generated/customers';

export function getCustomerQueryKey(customerId: string | null | undefined): unknown[] {
  return ['customer', customerId];
}

/** Fetches nothing while `customerId` is absent. */
export function useCustomer(customerId: string | null | undefined): UseQueryResult<Customer> {
  return useQuery({
    queryKey: getCustomerQueryKey(customerId),
    queryFn: customerId ? ({signal}) => getCustomer(customerId, {signal}) : skipToken,
    meta: {dependsOn: ['customers', 'rateCards'], isPersisted: true},
  });
}
