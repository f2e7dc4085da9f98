import {useCallback, useLayoutEffect, useState} from 'react';
import {useStore} from 'zustand';
import {useBookingList, type BookingListQuery} from '@/entities/booking/useBookingList';
import {getToday} from '@/shared/lib/businessTime';
import {useToday} from '@/shared/lib/useToday';
import type {TabScreenProps} from '@/shared/navigation/paramLists';
import type {DayFilters} from './dayFilters';
import {createSelectionStore, type SelectionStore} from './selectionStore';

export interface DayBookings {
  date: string;
  selectDate: (date: string) => void;
  filters: DayFilters;
  setFilters: (filters: DayFilters) => void;
  hasFilters: boolean;
  query: BookingListQuery;
  selectionStore: SelectionStore;
  isSelecting: boolean;
}

export function useDayBookings({route, navigation}: TabScreenProps<'Bookings'>): DayBookings {
  const today = useToday();
  // Null stands for today, so that the list turns over at Sydney midnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [filters, setFilters] = useState<DayFilters>({});
  const [selectionStore] = useState(createSelectionStore);
  const selectDate = useCallback(
    (date: string) => setSelectedDate(date === getToday() ? null : date),
    [],
  );

  // The params are cleared once applied, so that the same ones can arrive again.
  useLayoutEffect(() => {
    const {date, status, isSelecting} = route.params ?? {};
    if (!date && !status && !isSelecting) {
      return;
    }
    selectDate(date ?? getToday());
    setFilters(status ? {status: [status]} : {});
    selectionStore.setState({isSelecting: isSelecting ?? false, selectedIds: new Set()});
    navigation.replaceParams({});
  }, [route.params, navigation, selectDate, selectionStore]);

  const date = selectedDate ?? today;
  return {
    date,
    selectDate,
    filters,
    setFilters,
    hasFilters: Object.keys(filters).length > 0,
    query: useBookingList({date, ...filters}),
    selectionStore,
    isSelecting: useStore(selectionStore, state => state.isSelecting),
  };
}
