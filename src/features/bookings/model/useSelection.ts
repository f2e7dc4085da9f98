import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {BookingListQuery} from '@/entities/booking/useBookingList';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {useAndroidBack} from '@/shared/lib/useAndroidBack';
import {useHiddenTabBar} from '@/shared/navigation/useHiddenTabBar';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {getBookingIds} from './bookingSummary';
import {SELECTION_LIMIT, type SelectionStore} from './selectionStore';

interface Selection {
  isSelecting: boolean;
  bookings: Booking[];
  /** True if no further booking can be selected. */
  isComplete: boolean;
  toggleAll: () => Promise<void>;
  endSelection: () => void;
}

export function useSelection(store: SelectionStore, query: BookingListQuery): Selection {
  const {t} = useTranslation('bookings');
  const {isSelecting, selectedIds, selectIds, retainIds, endSelection} = useStore(store);
  const isFocused = useIsFocused();
  useHiddenTabBar(isSelecting);
  useAndroidBack(isSelecting && isFocused, endSelection);
  useEffect(() => retainIds(getBookingIds(query.data?.items ?? [])), [query.data, retainIds]);

  const loadedBookings = query.data?.items ?? [];
  const bookings = loadedBookings.filter(booking => selectedIds.has(booking.id));
  const hasSelectedWholeList =
    bookings.length > 0 && bookings.length === loadedBookings.length && !query.hasNextPage;
  const isComplete = hasSelectedWholeList || bookings.length === SELECTION_LIMIT;

  async function toggleAll(): Promise<void> {
    if (isComplete) {
      selectIds([]);
      return;
    }
    const candidates =
      loadedBookings.length > SELECTION_LIMIT ? loadedBookings : await query.loadMore();
    if (!store.getState().isSelecting) {
      return;
    }
    selectIds(getBookingIds(candidates.slice(0, SELECTION_LIMIT)));
    if (candidates.length > SELECTION_LIMIT) {
      showToast(t('selection.firstOnly', {limit: SELECTION_LIMIT}));
    }
  }

  return {isSelecting, bookings, isComplete, toggleAll, endSelection};
}
