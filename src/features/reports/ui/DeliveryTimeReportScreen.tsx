import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeliveryTimeReport} from '@/shared/api/generated/api.schemas';
import {exportDeliveryTimeReport, getDeliveryTimeReport} from '@/shared/api/generated/reports';
import {formatNumber} from '@/shared/lib/numbers';
import {useColors} from '@/shared/theme/useTheme';
import {formatShare} from '../model/formatFigure';
import {getDayLink, getDriverLink} from '../model/rowLinks';
import {DonutCard} from './DonutCard';
import {PeriodChartCard} from './PeriodChartCard';
import {ReportLayout} from './ReportLayout';
import {ReportTable, type TableColumn} from './ReportTable';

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
  const columns = series.map(({key, label}): TableColumn<DeliveryTimeReport['totals']> => ({
    title: label,
    format: values => formatNumber(values[key]),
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
          <PeriodChartCard days={days} series={series} />
          <ReportTable
            labelTitle={t('driver')}
            columns={columns}
            rows={rows}
            totals={totals}
            getLink={getDriverLink}
          />
          <ReportTable
            labelTitle={t('day')}
            columns={columns}
            rows={days}
            totals={totals}
            getLink={getDayLink}
          />
        </>
      )}
    </ReportLayout>
  );
}
