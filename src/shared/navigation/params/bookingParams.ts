import type {BookingStatus} from '@/shared/api/generated/api.schemas';

export type BookingsTabParams =
  {date?: string; status?: BookingStatus; isSelecting?: boolean} | undefined;

export type BookingParams = {
  BookingDetail: {bookingId: string};
  BookingSearch: undefined;
};
