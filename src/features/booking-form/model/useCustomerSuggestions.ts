import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {uniqBy} from 'es-toolkit';
import {useCustomerList} from '@/entities/customer/useCustomerList';
import type {Customer} from '@/shared/api/generated/api.schemas';
import {listFrequentCustomers} from '@/shared/api/generated/booking-editor';

const MAX_SUGGESTION_COUNT = 12;

interface CustomerSuggestions {
  customers: Customer[];
  isLoading: boolean;
  searchQuery: Pick<UseQueryResult, 'error' | 'refetch'>;
}

/** Returns the customers that match `q`. For an empty `q`, the frequent customers come first. */
export function useCustomerSuggestions(q: string): CustomerSuggestions {
  const searchQuery = useCustomerList({q: q || undefined, limit: MAX_SUGGESTION_COUNT});
  const frequentQuery = useQuery({
    queryKey: ['frequentCustomers'],
    queryFn: ({signal}) => listFrequentCustomers({signal}),
    meta: {dependsOn: ['customers', 'rateCards'], isPersisted: true},
  });
  const frequentCustomers = q === '' ? (frequentQuery.data?.items ?? []) : [];
  const customers = uniqBy([...frequentCustomers, ...(searchQuery.data ?? [])], ({id}) => id);
  // Showing one list before the other would move the rows under the user's finger.
  const isLoading = searchQuery.isLoading || (q === '' && frequentQuery.isLoading);
  return {
    customers: isLoading ? [] : customers.slice(0, MAX_SUGGESTION_COUNT),
    isLoading,
    searchQuery,
  };
}
