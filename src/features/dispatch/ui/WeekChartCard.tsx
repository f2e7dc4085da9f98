import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStatusSeries} from '@/entities/booking-status/useStatusSeries';
import type {DispatchSummary} from '@/shared/api/generated/api.schemas';
import {formatDate} from '@/shared/lib/formatDate';
import {AppText} from '@/shared/ui/AppText';
import {BarChart} from '@/shared/ui/charts/BarChart';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';

export function WeekChartCard({summary}: {summary: DispatchSummary}): ReactElement {
  const {t} = useTranslation(['dispatch', 'common', 'bookingTerms']);
  const series = useStatusSeries();
  const columns = summary.lastSevenDays.map(({date, statusCounts}) => ({
    key: date,
    label: date === summary.date ? t('common:today') : formatDate(date, 'weekday'),
    title: formatDate(date, 'long'),
    values: {...statusCounts},
    isEmphasised: date === summary.date,
  }));
  return (
    <Card>
      <CardHeader
        title={t('lastSevenDays')}
        trailing={
          <AppText variant="caption" color="textSecondary">
            {t('bookingTerms:bookingCount', {
              count: sumBy(summary.lastSevenDays, day => day.bookingCount),
            })}
          </AppText>
        }
      />
      <BarChart series={series} columns={columns} />
    </Card>
  );
}
