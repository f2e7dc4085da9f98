import {keepPreviousData, skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {isSubset, uniqBy} from 'es-toolkit';
import type {RecentAddress} from '@/shared/api/generated/api.schemas';
import {listRecentAddresses} from '@/shared/api/generated/booking-editor';
import {searchPlaces} from '@/shared/api/generated/places';
import {matchesSearch} from '@/shared/lib/text';

const MAX_RECENT_COUNT = 3;
const MAX_SUGGESTION_COUNT = 6;
const SEARCH_CACHE_TIME_MS = 60_000;

interface AddressSuggestions {
  /** A search result has a `useCount` of 0. */
  suggestions: RecentAddress[];
  isLoading: boolean;
  hasNoMatch: boolean;
  searchQuery: UseQueryResult;
}

/** A number must match whole, so that typing 4 King Street does not offer 46 King Street. */
function matchesAddress(addressText: string, q: string): boolean {
  const hasEveryNumber = isSubset(addressText.match(/\d+/g) ?? [], q.match(/\d+/g) ?? []);
  return hasEveryNumber && matchesSearch(addressText, q);
}

/** Returns the customer's recent addresses that match `text`, followed by search results. */
export function useAddressSuggestions(text: string, customerId?: string): AddressSuggestions {
  const q = text.trim();
  const isSearchable = /[a-z]{2}/i.test(q);
  const recentQuery = useQuery({
    queryKey: ['recentAddresses', customerId],
    queryFn: customerId ? ({signal}) => listRecentAddresses(customerId, {signal}) : skipToken,
    meta: {dependsOn: ['bookings']},
  });
  const searchQuery = useQuery({
    queryKey: ['places', q],
    queryFn: async ({signal}) => (isSearchable ? (await searchPlaces({q}, {signal})).items : []),
    placeholderData: keepPreviousData,
    gcTime: SEARCH_CACHE_TIME_MS,
  });

  const recentAddresses = (recentQuery.data?.items ?? [])
    .filter(({address}) => matchesAddress(address.text, q))
    .slice(0, MAX_RECENT_COUNT);
  const results = (searchQuery.data ?? []).map(address => ({address, useCount: 0}));
  const suggestions = uniqBy([...recentAddresses, ...results], ({address}) => address.text);
  const isEmpty = isSearchable && suggestions.length === 0;

  return {
    suggestions: suggestions.slice(0, MAX_SUGGESTION_COUNT),
    isLoading: isEmpty && searchQuery.isFetching,
    hasNoMatch: isEmpty && searchQuery.isSuccess && !searchQuery.isFetching,
    searchQuery,
  };
}
