import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '@/shared/lib/numbers';
import type {ChartSeries} from '@/shared/ui/charts/ChartSeries';
import {getDayLink, getDriverLink, type ReportRow} from '../model/rowLinks';
import {PeriodChartCard} from './PeriodChartCard';
import {ReportTable, type TableColumn} from './ReportTable';

interface DriverAndDayBreakdownProps<Measure extends string> {
  series: (ChartSeries & {key: Measure})[];
  totals: Record<Measure, number>;
  drivers: (Record<Measure, number> & ReportRow)[];
  days: (Record<Measure, number> & ReportRow)[];
  formatValue?: (value: number) => string;
}

/** Omits the chart and table by day for a single day, where they would repeat the totals. */
export function DriverAndDayBreakdown<Measure extends string>({
  series,
  totals,
  drivers,
  days,
  formatValue = formatNumber,
}: DriverAndDayBreakdownProps<Measure>): ReactElement {
  const {t} = useTranslation('reports');
  const hasSeveralDays = days.length > 1;
  const columns = series.map(({key, label}): TableColumn<Record<Measure, number>> => ({
    title: label,
    format: values => formatValue(values[key]),
  }));

  return (
    <>
      {hasSeveralDays && <PeriodChartCard days={days} series={series} formatValue={formatValue} />}
      <ReportTable
        labelTitle={t('driver')}
        columns={columns}
        rows={drivers}
        totals={totals}
        getLink={getDriverLink}
      />
      {hasSeveralDays && (
        <ReportTable
          labelTitle={t('day')}
          columns={columns}
          rows={days}
          totals={totals}
          getLink={getDayLink}
        />
      )}
    </>
  );
}
