import {orderBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FailedByDriverReport} from '@/shared/api/generated/api.schemas';
import {exportFailedByDriverReport, getFailedByDriverReport} from '@/shared/api/generated/reports';
import {formatNumber} from '@/shared/lib/numbers';
import {formatPercentage} from '../model/formatFigure';
import {getDriverLink} from '../model/rowLinks';
import {FiguresCard} from './FiguresCard';
import {RankingCard} from './RankingCard';
import {ReportLayout} from './ReportLayout';
import {ReportTable, type TableColumn} from './ReportTable';

export function FailedByDriverReportScreen(): ReactElement {
  const {t} = useTranslation(['reports', 'bookingTerms']);
  const columns: TableColumn<FailedByDriverReport['totals']>[] = [
    {title: t('bookingTerms:status.failed'), format: values => formatNumber(values.failed)},
    {
      title: t('failedByDriver.failureRate'),
      format: values => formatPercentage(values.failureRate),
    },
  ];
  return (
    <ReportLayout
      name="failedByDriver"
      getReport={getFailedByDriverReport}
      exportReport={exportFailedByDriverReport}
      filters={{status: ['failed']}}>
      {({totals, rows}) => (
        <>
          <FiguresCard
            figures={columns.map(({title, format}) => ({label: title, value: format(totals)}))}
          />
          <RankingCard
            title={t('failedByDriver.chartTitle')}
            tone="danger"
            bars={orderBy(rows, ['failureRate'], ['desc']).map(row => ({
              ...getDriverLink(row),
              value: row.failureRate ?? 0,
            }))}
            formatValue={formatPercentage}
          />
          <ReportTable
            labelTitle={t('failedByDriver.driverAndReason')}
            columns={columns}
            rows={rows}
            totals={totals}
            getLink={row => ({
              ...getDriverLink(row),
              caption: row.mainReason
                ? t(`bookingTerms:failedReason.${row.mainReason}`)
                : undefined,
            })}
          />
        </>
      )}
    </ReportLayout>
  );
}
