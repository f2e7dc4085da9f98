import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {UNFINISHED_STATUSES} from '@/entities/booking/bookingStatus';
import type {CodReport} from '@/shared/api/generated/api.schemas';
import {exportCodReport, getCodReport} from '@/shared/api/generated/reports';
import {formatCompactMoney} from '@/shared/lib/money';
import {useColors} from '@/shared/theme/useTheme';
import {formatShare} from '../model/formatFigure';
import {getDayLink, getDriverLink} from '../model/rowLinks';
import {DonutCard} from './DonutCard';
import {PeriodChartCard} from './PeriodChartCard';
import {ReportLayout} from './ReportLayout';
import {ReportTable, type TableColumn} from './ReportTable';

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
  const columns = series.map(({key, label}): TableColumn<CodReport['totals']> => ({
    title: label,
    format: values => formatCompactMoney(values[key]),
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
          <PeriodChartCard days={days} series={series} formatValue={formatCompactMoney} />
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
