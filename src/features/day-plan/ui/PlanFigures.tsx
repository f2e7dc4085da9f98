import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DayPlanPreview} from '@/shared/api/generated/api.schemas';
import {formatDistance} from '@/shared/lib/numbers';
import {Metric} from '@/shared/ui/display/Metric';

export function PlanFigures({preview}: {preview: DayPlanPreview}): ReactElement {
  const {t} = useTranslation('dayPlan', {keyPrefix: 'preview'});
  const {bookingCount, routes, unplanned} = preview;
  const lateCount = routes
    .flatMap(route => route.stops)
    .filter(({eta, windowEnd}) => windowEnd && eta > windowEnd).length;
  return (
    <View style={styles.figures}>
      <Metric
        value={t('planned', {plannedCount: bookingCount - unplanned.length, bookingCount})}
        label={t('plannedLabel')}
      />
      <Metric
        value={t('routeCount', {count: routes.length})}
        label={formatDistance(sumBy(routes, route => route.distanceKm))}
      />
      <Metric
        value={t('lateCount', {lateCount})}
        label={t(lateCount === 0 ? 'allInWindow' : 'afterWindow')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', gap: 8, paddingHorizontal: 16},
});
