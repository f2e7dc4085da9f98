import {useCallback, type ReactElement, type ReactNode} from 'react';
import type {BookingListQuery} from '@/entities/booking/useBookingList';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {CardList} from '@/shared/ui/layout/CardList';
import type {SelectionStore} from '../model/selectionStore';
import {BookingCardsSkeleton} from './BookingCardsSkeleton';
import {SelectableBookingCard} from './SelectableBookingCard';

interface BookingCardsProps {
  query: BookingListQuery;
  selectionStore: SelectionStore;
  emptyState: ReactNode;
  hasDates?: boolean;
  isBelowFilters?: boolean;
  hasFloatingButton?: boolean;
}

export function BookingCards({
  query,
  selectionStore,
  emptyState,
  hasDates,
  ...layoutProps
}: BookingCardsProps): ReactElement {
  const renderCard = useCallback(
    ({item}: {item: Booking}) => (
      <SelectableBookingCard booking={item} selectionStore={selectionStore} hasDate={hasDates} />
    ),
    [selectionStore, hasDates],
  );

  return (
    <QueryView
      query={query}
      skeleton={<BookingCardsSkeleton isBelowFilters={layoutProps.isBelowFilters} />}>
      {({items}) =>
        items.length === 0 ? (
          emptyState
        ) : (
          <CardList
            {...layoutProps}
            data={items}
            renderItem={renderCard}
            onRefresh={query.refetch}
            onEndReached={() => void query.loadMore()}
            isFetchingNextPage={query.isFetchingNextPage}
          />
        )
      }
    </QueryView>
  );
}
