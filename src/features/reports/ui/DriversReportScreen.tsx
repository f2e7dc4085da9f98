import {orderBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DriversReport} from '@/shared/api/generated/api.schemas';
import {exportDriversReport, getDriversReport} from '@/shared/api/generated/reports';
import {formatNumber} from '@/shared/lib/numbers';
import {matchesSearch} from '@/shared/lib/text';
import {useColors} from '@/shared/theme/useTheme';
import {NoResults} from '@/shared/ui/feedback/NoResults';
import {SearchField} from '@/shared/ui/inputs/SearchField';
import {formatPercentage, formatRating} from '../model/formatFigure';
import {getDriverLink} from '../model/rowLinks';
import {FiguresCard} from './FiguresCard';
import {PeriodChartCard} from './PeriodChartCard';
import {RankingCard} from './RankingCard';
import {ReportLayout} from './ReportLayout';
import {ReportTable, type TableColumn} from './ReportTable';

function countFinished({delivered, failed}: DriversReport['totals']): number {
  return delivered + failed;
}

export function DriversReportScreen(): ReactElement {
  const {t} = useTranslation(['reports', 'bookingTerms']);
  const {tones} = useColors();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const columns: TableColumn<DriversReport['totals']>[] = [
    {title: t('drivers.finished'), format: values => formatNumber(countFinished(values))},
    {title: t('deliveryTime.onTime'), format: values => formatPercentage(values.onTimeRate)},
    {title: t('feedback.rating'), format: values => formatRating(values.rating)},
  ];
  const series = [
    {
      key: 'delivered' as const,
      label: t('bookingTerms:status.delivered'),
      color: tones.success.chart,
    },
    {key: 'failed' as const, label: t('bookingTerms:status.failed'), color: tones.danger.chart},
  ];

  return (
    <ReportLayout
      name="drivers"
      getReport={getDriversReport}
      exportReport={exportDriversReport}
      filters={{status: ['delivered', 'failed']}}>
      {({totals, rows, days}) => {
        const matchingRows = orderBy(rows, [countFinished], ['desc']).filter(row =>
          matchesSearch(row.label, query),
        );
        return (
          <>
            <SearchField label={t('drivers.search')} value={query} onChangeText={setQuery} />
            {!isSearching && (
              <>
                <FiguresCard
                  figures={columns.map(({title, format}) => ({
                    label: title,
                    value: format(totals),
                  }))}
                />
                {days.length > 1 && <PeriodChartCard days={days} series={series} />}
                <RankingCard
                  title={t('drivers.chartTitle')}
                  tone="primary"
                  bars={matchingRows.map(row => ({
                    ...getDriverLink(row),
                    value: countFinished(row),
                  }))}
                />
              </>
            )}
            {matchingRows.length === 0 ? (
              <NoResults onClear={() => setQuery('')} />
            ) : (
              <ReportTable
                labelTitle={t('driver')}
                columns={columns}
                rows={matchingRows}
                totals={totals}
                isTotalHidden={isSearching}
                getLink={getDriverLink}
              />
            )}
          </>
        );
      }}
    </ReportLayout>
  );
}
