import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStatusSeries} from '@/entities/booking-status/useStatusSeries';
import type {DailyReport} from '@/shared/api/generated/api.schemas';
import {exportDailyReport, getDailyReport} from '@/shared/api/generated/reports';
import {formatMoney} from '@/shared/lib/money';
import {formatDistance, formatNumber} from '@/shared/lib/numbers';
import {useIsAdmin} from '@/shared/session/useCurrentUser';
import {getDayLink} from '../model/rowLinks';
import {FiguresCard} from './FiguresCard';
import {PeriodChartCard} from './PeriodChartCard';
import {ReportLayout} from './ReportLayout';
import {ReportTable, type TableColumn} from './ReportTable';

type Column = TableColumn<DailyReport['totals']>;

export function DailyReportScreen(): ReactElement {
  const {t} = useTranslation(['reports', 'bookingTerms']);
  const series = useStatusSeries();
  const earningsColumns: Column[] = useIsAdmin()
    ? [{title: t('daily.earnings'), format: day => formatMoney(day.earnings ?? 0)}]
    : [];
  const routeColumns: Column[] = [
    {title: t('daily.routes'), format: day => formatNumber(day.routeCount)},
    {title: t('daily.distance'), format: day => formatDistance(day.distanceKm)},
    ...earningsColumns,
  ];
  const statusColumns: Column[] = [
    {title: t('bookingTerms:status.delivered'), format: day => formatNumber(day.delivered)},
    {
      title: t('daily.open'),
      format: day => formatNumber(day.pending + day.assigned + day.in_transit),
    },
    {title: t('bookingTerms:status.failed'), format: day => formatNumber(day.failed)},
    {title: t('bookingTerms:status.cancelled'), format: day => formatNumber(day.cancelled)},
  ];

  return (
    <ReportLayout name="daily" getReport={getDailyReport} exportReport={exportDailyReport}>
      {({totals, rows}) => (
        <>
          <FiguresCard
            figures={[
              {label: t('bookingCount'), value: formatNumber(totals.bookingCount)},
              ...routeColumns.map(({title, format}) => ({label: title, value: format(totals)})),
            ]}
          />
          <PeriodChartCard days={rows} series={series} />
          <ReportTable
            labelTitle={t('day')}
            columns={statusColumns}
            rows={rows}
            totals={totals}
            getLink={getDayLink}
          />
          <ReportTable
            labelTitle={t('day')}
            columns={routeColumns}
            rows={rows}
            totals={totals}
            getLink={getDayLink}
          />
        </>
      )}
    </ReportLayout>
  );
}
