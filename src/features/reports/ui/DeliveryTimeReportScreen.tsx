import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {exportDeliveryTimeReport, getDeliveryTimeReport} from '@/shared/api/generated/reports';
import {useColors} from '@/shared/theme/useTheme';
import {formatShare} from '../model/formatFigure';
import {DonutCard} from './DonutCard';
import {DriverAndDayBreakdown} from './DriverAndDayBreakdown';
import {ReportLayout} from './ReportLayout';

const MEASURES = [
  {key: 'onTime', tone: 'success', timeliness: 'on_time'},
  {key: 'early', tone: 'information', timeliness: 'early'},
  {key: 'late', tone: 'danger', timeliness: 'late'},
] as const;

export function DeliveryTimeReportScreen(): ReactElement {
  const {t} = useTranslation('reports');
  const {tones} = useColors();
  const series = MEASURES.map(({key, tone, timeliness}) => ({
    key,
    label: t(`deliveryTime.${key}`),
    color: tones[tone].chart,
    filters: {timeliness},
  }));

  return (
    <ReportLayout
      name="deliveryTime"
      getReport={getDeliveryTimeReport}
      exportReport={exportDeliveryTimeReport}
      filters={{status: ['delivered']}}>
      {({totals, rows, days}) => (
        <>
          <DonutCard
            centreValue={formatShare(totals.onTime, totals.early + totals.onTime + totals.late)}
            centreLabel={t('deliveryTime.centreLabel')}
            slices={series.map(entry => ({...entry, value: totals[entry.key]}))}
          />
          <DriverAndDayBreakdown series={series} totals={totals} drivers={rows} days={days} />
        </>
      )}
    </ReportLayout>
  );
}
