import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useToday} from '@/shared/lib/useToday';
import {BarChart} from '@/shared/ui/charts/BarChart';
import type {ChartSeries} from '@/shared/ui/charts/ChartSeries';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {getPeriodUnit, groupIntoPeriods} from '../model/chartPeriods';

interface PeriodChartCardProps<Day> {
  days: Day[];
  series: (ChartSeries & {key: NoInfer<keyof Day>})[];
  /** Combines the days of one column. The default is the sum of each series. */
  combineDays?: (days: Day[]) => number;
  formatValue?: (value: number) => string;
}

export function PeriodChartCard<Day extends {key: string}>({
  days,
  series,
  combineDays,
  formatValue,
}: PeriodChartCardProps<Day>): ReactElement {
  const {t} = useTranslation(['reports', 'common']);
  const today = useToday();
  const columns = groupIntoPeriods(days).map(period => ({
    ...period,
    label: period.key === today ? t('common:today') : period.label,
    isEmphasised: period.key === today,
    values: Object.fromEntries(
      series.map(({key}) => [
        key,
        combineDays?.(period.days) ?? sumBy(period.days, day => Number(day[key])),
      ]),
    ),
  }));
  return (
    <Card>
      <CardHeader title={t(`byPeriod.${getPeriodUnit(days.length)}`)} />
      <BarChart series={series} columns={columns} formatValue={formatValue} />
    </Card>
  );
}
