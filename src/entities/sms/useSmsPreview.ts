import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useDebounce} from 'use-debounce';
import type {SmsDraft, SmsMessage, SmsPreview} from '@/shared/api/generated/api.schemas';
import {previewRouteSms} from '@/shared/api/generated/sms';

const DEBOUNCE_MS = 200;

export interface SmsPreviewState {
  /** One per selected stop. Undefined while loading, after an error and for an empty body. */
  previews: SmsPreview[] | undefined;
  deliverableMessages: SmsMessage[];
  isEmpty: boolean;
  error: Error | null;
}

export function useSmsPreview(
  routeId: string,
  {stopIds, body}: SmsDraft,
  isEnabled: boolean,
): SmsPreviewState {
  const [debouncedBody] = useDebounce(body.trim(), DEBOUNCE_MS);
  const isEmpty = debouncedBody === '';
  const {data, error} = useQuery({
    queryKey: ['smsPreview', routeId, stopIds, debouncedBody],
    queryFn: ({signal}) => previewRouteSms(routeId, {stopIds, body: debouncedBody}, {signal}),
    enabled: isEnabled && !isEmpty && stopIds.length > 0,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
  // The previous result stays while the body changes, but not for another selection.
  const isCurrentSelection =
    data?.items.length === stopIds.length &&
    data.items.every(({stopId}) => stopIds.includes(stopId));
  const previews = isCurrentSelection && !isEmpty ? data.items : undefined;
  const messages = previews?.flatMap(({message}) => message ?? []) ?? [];

  return {
    previews,
    deliverableMessages: messages.filter(message => !message.failureReason),
    isEmpty,
    error,
  };
}
