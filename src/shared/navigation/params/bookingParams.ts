import type {BookingStatus, ListBookingsParams} from '@/shared/api/generated/api.schemas';

export type BookingFilters = Omit<ListBookingsParams, 'cursor' | 'limit'>;

export type BookingsTabParams =
  {date?: string; status?: BookingStatus; isSelecting?: boolean} | undefined;

export type BookingParams = {
  BookingDetail: {bookingId: string};
  BookingList: {title: string; subtitle?: string; filters: BookingFilters};
  BookingSearch: undefined;
};
