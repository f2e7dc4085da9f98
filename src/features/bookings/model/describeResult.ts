import {compact, uniq, upperFirst} from 'es-toolkit';
import type {Booking, BulkResult} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';

/** Words a bulk result, as in "182 updated, 3 skipped: already delivered". */
export function describeResult({updatedIds, skipped}: BulkResult): string {
  const counts = {updatedCount: updatedIds.length, skippedCount: skipped.length};
  const [reason, ...otherReasons] = uniq(skipped.map(booking => booking.reason));
  if (reason === undefined) {
    return i18n.t('bookings:result.updated', counts);
  }
  if (otherReasons.length > 0) {
    return i18n.t('bookings:result.skipped', counts);
  }
  return i18n.t('bookings:result.skippedForReason', {
    ...counts,
    reason: i18n.t(`bookings:result.skipReason.${reason}`),
  });
}

/** Counts each reason, if there are too many for `describeResult` to name. */
export function describeSkipReasons({skipped}: BulkResult): string | undefined {
  const summaries = uniq(skipped.map(booking => booking.reason)).map(reason =>
    i18n.t('bookings:result.reasonCount', {
      reason: i18n.t(`bookings:result.skipReason.${reason}`),
      skippedCount: skipped.filter(booking => booking.reason === reason).length,
    }),
  );
  return summaries.length > 1 ? upperFirst(summaries.join(', ')) : undefined;
}

export function describeRouteRemovals(result: BulkResult, bookings: Booking[]): string | null {
  const removed = bookings.filter(booking => result.removedFromRouteIds.includes(booking.id));
  return removed[0]
    ? i18n.t('bookings:result.removedFromRoute', {count: removed.length, ref: removed[0].ref})
    : null;
}

/** Words a result in which nothing was skipped, for a toast. */
export function describeSuccess(result: BulkResult, bookings: Booking[]): string {
  const routeRemovals = describeRouteRemovals(result, bookings);
  const [booking] = bookings;
  if (booking && bookings.length === 1) {
    const key = routeRemovals ? 'updatedOneOffRoute' : 'updatedOne';
    return i18n.t(`bookings:result.${key}`, {ref: booking.ref});
  }
  return compact([describeResult(result), routeRemovals]).join('. ');
}
