import type {Route} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {formatDate} from '@/shared/lib/formatDate';
import {formatCompactMoney} from '@/shared/lib/money';
import {formatDistance} from '@/shared/lib/numbers';
import {joinParts} from '@/shared/lib/text';

export function getRouteTitle(route: Route): string {
  return route.driver?.name ?? i18n.t('routes:noDriver');
}

export function getRouteSubtitle(route: Route): string {
  return joinParts(
    formatDate(route.date, 'dayMonth'),
    i18n.t('bookingTerms:stopCount', {count: route.stopCount}),
    formatDistance(route.distanceKm),
    formatCompactMoney(route.totalAmount),
  );
}
