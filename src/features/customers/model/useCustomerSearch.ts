import {useState} from 'react';
import {useDebounce} from 'use-debounce';
import {useCustomerList} from '@/entities/customer/useCustomerList';

const DEBOUNCE_MS = 150;

export const CLIENT_TYPE_FILTERS = ['all', 'business', 'individual'] as const;

type ClientTypeFilter = (typeof CLIENT_TYPE_FILTERS)[number];

export interface CustomerSearch {
  query: ReturnType<typeof useCustomerList>;
  searchText: string;
  clientType: ClientTypeFilter;
  /** Changes with the filters, so that a new result starts at the top. */
  listKey: string;
  /** True if there is no customer to search for. */
  isEmpty: boolean;
  setSearchText: (searchText: string) => void;
  setClientType: (clientType: ClientTypeFilter) => void;
  clearFilters: () => void;
}

export function useCustomerSearch(rateCardId: string | undefined): CustomerSearch {
  const [searchText, setSearchText] = useState('');
  const [clientType, setClientType] = useState<ClientTypeFilter>('all');
  const [debouncedText] = useDebounce(searchText.trim(), DEBOUNCE_MS);
  const query = useCustomerList({
    q: debouncedText || undefined,
    isBusiness: clientType === 'all' ? undefined : clientType === 'business',
    rateCardId,
  });
  const hasFilters = debouncedText !== '' || clientType !== 'all';

  return {
    query,
    searchText,
    clientType,
    listKey: `${clientType}:${debouncedText}`,
    isEmpty: !hasFilters && !query.isPlaceholderData && query.data?.length === 0,
    setSearchText,
    setClientType,
    clearFilters() {
      setSearchText('');
      setClientType('all');
    },
  };
}
