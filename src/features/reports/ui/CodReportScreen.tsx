import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {UNFINISHED_STATUSES} from '@/entities/booking/bookingStatus';
import {exportCodReport, getCodReport} from '@/shared/api/generated/reports';
import {formatCompactMoney} from '@/shared/lib/money';
import {useColors} from '@/shared/theme/useTheme';
import {formatShare} from '../model/formatFigure';
import {DonutCard} from './DonutCard';
import {DriverAndDayBreakdown} from './DriverAndDayBreakdown';
import {ReportLayout} from './ReportLayout';

const MEASURES = [
  {key: 'collected', tone: 'success', statuses: ['delivered']},
  {key: 'outstanding', tone: 'warning', statuses: UNFINISHED_STATUSES},
  {key: 'lost', tone: 'danger', statuses: ['failed']},
] as const;

export function CodReportScreen(): ReactElement {
  const {t} = useTranslation('reports');
  const {tones} = useColors();
  const series = MEASURES.map(({key, tone, statuses}) => ({
    key,
    label: t(`cod.${key}`),
    color: tones[tone].chart,
    filters: {status: [...statuses]},
  }));

  return (
    <ReportLayout
      name="cod"
      getReport={getCodReport}
      exportReport={exportCodReport}
      filters={{paymentType: ['cod'], status: MEASURES.flatMap(measure => measure.statuses)}}>
      {({totals, rows, days}) => (
        <>
          <DonutCard
            centreValue={formatShare(
              totals.collected,
              totals.collected + totals.outstanding + totals.lost,
            )}
            centreLabel={t('cod.centreLabel')}
            slices={series.map(entry => ({...entry, value: totals[entry.key]}))}
            formatValue={formatCompactMoney}
          />
          <DriverAndDayBreakdown
            series={series}
            totals={totals}
            drivers={rows}
            days={days}
            formatValue={formatCompactMoney}
          />
        </>
      )}
    </ReportLayout>
  );
}
