import type {RouteSummary} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {toBusinessDate, toInstant} from '@/shared/lib/businessTime';
import type {Tone} from '@/shared/theme/palettes';

/** `now` is in milliseconds since the epoch. */
export function getRouteStatus(route: RouteSummary, now: number): {label: string; tone: Tone} {
  const {date, startTime, stopCount, finishedStopCount, lateStopCount} = route;
  if (stopCount === 0) {
    return {label: i18n.t('routes:status.empty'), tone: 'neutral'};
  }
  if (finishedStopCount === stopCount) {
    return {label: i18n.t('routes:status.finished'), tone: 'success'};
  }
  if (date < toBusinessDate(now)) {
    return {label: i18n.t('routes:status.unfinished'), tone: 'warning'};
  }
  if (lateStopCount > 0) {
    return {label: i18n.t('routes:status.late', {count: lateStopCount}), tone: 'danger'};
  }
  const isBeforeStart = now < Date.parse(toInstant(date, startTime)) && finishedStopCount === 0;
  if (isBeforeStart || route.driverId === null) {
    return {label: i18n.t('routes:status.starts', {startTime}), tone: 'neutral'};
  }
  return {label: i18n.t('routes:status.onTime'), tone: 'success'};
}
