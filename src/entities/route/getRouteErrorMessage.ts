import {getProblemExtensions} from '@/shared/api/ApiError';
import type {RouteProblem} from '@/shared/api/generated/api.schemas';
import {getErrorMessage} from '@/shared/api/getErrorMessage';
import {i18n} from '@/shared/i18n/i18n';

const CODES_WITH_SUBJECT = [
  'booking_already_routed',
  'booking_not_routable',
  'booking_on_other_date',
  'pickup_after_dropoff',
  'stop_needs_toll',
  'stop_unreachable',
] as const;

/** Returns the text of a failed route request, naming the booking or stop that caused it. */
export function getRouteErrorMessage(error: unknown): string {
  for (const code of CODES_WITH_SUBJECT) {
    const subject = getProblemExtensions<RouteProblem>(error, code)?.subject;
    if (subject) {
      return i18n.t(`routes:refusals.${code}`, {subject});
    }
  }
  return getErrorMessage(error);
}
