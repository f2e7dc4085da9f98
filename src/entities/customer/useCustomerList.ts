import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {Customer, CustomerList, ListCustomersParams} from '@/shared/api/generated/api.schemas';
import {listCustomers} from '@/shared/api/generated/customers';

function flattenPages({pages}: InfiniteData<CustomerList>): Customer[] {
  return pages.flatMap(page => page.items);
}

/** Lists customers in name order. The previous results stay while new `filters` load. */
export function useCustomerList(
  filters: Omit<ListCustomersParams, 'cursor'> = {},
  {isEnabled = true}: {isEnabled?: boolean} = {},
): UseInfiniteQueryResult<Customer[]> {
  return useInfiniteQuery({
    queryKey: ['customers', filters],
    queryFn: ({pageParam, signal}) => listCustomers({...filters, cursor: pageParam}, {signal}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    enabled: isEnabled,
    meta: {dependsOn: ['customers', 'rateCards'], isPersisted: !filters.q},
  });
}
