import {useIsFocused} from '@react-navigation/native';
import {useInfiniteQuery, type InfiniteData} from '@tanstack/react-query';
import {uniqBy} from 'es-toolkit';
import type {Booking, BookingPage, StatusCounts} from '@/shared/api/generated/api.schemas';
import {listBookings} from '@/shared/api/generated/bookings';
import type {BookingFilters} from '@/shared/navigation/params/bookingParams';

export const BOOKING_LIST_QUERY_KEY = 'bookingList';
const FIRST_PAGE_SIZE = 50;
/** A refetch reads every loaded page in turn, so later pages are large. */
const NEXT_PAGE_SIZE = 200;

export interface BookingListData {
  items: Booking[];
  statusCounts: StatusCounts | undefined;
}

export interface BookingListQuery {
  data: BookingListData | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  /** True while `data` is the result of the previous filters. */
  isPlaceholderData: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  refetch: () => Promise<unknown>;
  /** Loads the next page, if there is one, and returns every loaded booking. */
  loadMore: () => Promise<Booking[]>;
}

function mergePages({pages}: InfiniteData<BookingPage>): BookingListData {
  // A booking whose window changes between two requests can be on both pages.
  const items = uniqBy(
    pages.flatMap(page => page.items),
    booking => booking.id,
  );
  return {items, statusCounts: pages[0]?.statusCounts};
}

export function useBookingList(
  filters: BookingFilters,
  {isEnabled = true}: {isEnabled?: boolean} = {},
): BookingListQuery {
  const query = useInfiniteQuery({
    queryKey: [BOOKING_LIST_QUERY_KEY, filters] as const,
    queryFn: ({pageParam: cursor, signal}) =>
      listBookings(
        {...filters, cursor, limit: cursor ? NEXT_PAGE_SIZE : FIRST_PAGE_SIZE},
        {signal},
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    enabled: isEnabled,
    placeholderData: (data, previousQuery) =>
      isEnabled && previousQuery?.queryKey[1].date === filters.date ? data : undefined,
    subscribed: useIsFocused(),
    meta: {
      dependsOn: filters.isUnrouted
        ? ['bookings', 'customers', 'routes']
        : ['bookings', 'customers'],
      isPersisted: filters.q === undefined,
    },
  });
  const {data, error, dataUpdatedAt, isPlaceholderData, hasNextPage, isFetchingNextPage} = query;

  async function loadMore(): Promise<Booking[]> {
    if (!hasNextPage) {
      return data?.items ?? [];
    }
    // A query runs one request at a time, so a running refetch must finish first.
    if (query.isRefetching) {
      await query.refetch({cancelRefetch: false});
    }
    const result = await query.fetchNextPage({cancelRefetch: false});
    return result.data?.items ?? [];
  }

  return {
    data,
    error,
    dataUpdatedAt,
    isPlaceholderData,
    hasNextPage,
    isFetchingNextPage,
    refetch: query.refetch,
    loadMore,
  };
}
