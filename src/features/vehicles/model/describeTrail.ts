import type {Trail} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {toBusinessTime} from '@/shared/lib/businessTime';
import {formatWindow} from '@/shared/lib/formatDate';
import {formatDistance} from '@/shared/lib/numbers';
import {joinParts} from '@/shared/lib/text';

export function describeTrail({distanceKm, startedAt, endedAt, sections}: Trail): string {
  if (!startedAt || !endedAt) {
    return i18n.t('vehicles:trail.empty');
  }
  return joinParts(
    i18n.t('vehicles:trail.distance', {distance: formatDistance(distanceKm)}),
    formatWindow(toBusinessTime(startedAt), toBusinessTime(endedAt)),
    sections.some(section => !section.isMatched) && i18n.t('vehicles:trail.approximate'),
  );
}
