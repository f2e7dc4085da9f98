import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Quote} from '@/shared/api/generated/api.schemas';
import {quoteBooking} from '@/shared/api/generated/booking-editor';
import type {BookingFormValues} from './formValues';
import {toQuoteRequest} from './requestBodies';

export function useQuote(
  values: BookingFormValues,
  {bookingId, isEnabled}: {bookingId?: string; isEnabled: boolean},
): UseQueryResult<Quote> {
  const request = {...toQuoteRequest(values), bookingId};
  return useQuery({
    queryKey: ['quote', request],
    queryFn: ({signal}) => quoteBooking(request, {signal}),
    enabled: isEnabled,
    gcTime: 0,
    meta: {dependsOn: ['customers', 'rateCards', 'company']},
  });
}
