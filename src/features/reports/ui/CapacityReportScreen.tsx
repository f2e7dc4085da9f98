import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CapacityReport} from '@/shared/api/generated/api.schemas';
import {exportCapacityReport, getCapacityReport} from '@/shared/api/generated/reports';
import {formatVolume} from '@/shared/lib/numbers';
import {useColors} from '@/shared/theme/useTheme';
import {formatPercentage} from '../model/formatFigure';
import {getDayLink} from '../model/rowLinks';
import {FiguresCard} from './FiguresCard';
import {PeriodChartCard} from './PeriodChartCard';
import {ReportLayout} from './ReportLayout';
import {ReportTable, type TableColumn} from './ReportTable';

function calculateUtilisationPct(days: CapacityReport['rows']): number {
  const capacityM3 = sumBy(days, day => day.capacityM3);
  return capacityM3 === 0 ? 0 : (100 * sumBy(days, day => day.volumeM3)) / capacityM3;
}

export function CapacityReportScreen(): ReactElement {
  const {t} = useTranslation('reports');
  const colors = useColors();
  const columns: TableColumn<CapacityReport['totals']>[] = [
    {title: t('capacity.full'), format: values => formatPercentage(values.utilisation)},
    {title: t('capacity.booked'), format: values => formatVolume(values.volumeM3)},
    {title: t('capacity.capacity'), format: values => formatVolume(values.capacityM3)},
  ];

  return (
    <ReportLayout
      name="capacity"
      getReport={getCapacityReport}
      exportReport={exportCapacityReport}
      filters={{status: ['assigned', 'in_transit', 'delivered', 'failed']}}>
      {({totals, rows, vehicles}) => (
        <>
          <FiguresCard
            figures={columns.map(({title, format}) => ({label: title, value: format(totals)}))}
          />
          <PeriodChartCard
            days={rows}
            series={[{key: 'utilisation', label: t('capacity.utilisation'), color: colors.primary}]}
            combineDays={calculateUtilisationPct}
            formatValue={percentage => formatPercentage(percentage / 100)}
          />
          <ReportTable
            labelTitle={t('capacity.vehicle')}
            columns={columns}
            rows={vehicles}
            totals={totals}
            getLink={({key, label}) => ({label, filters: {vehicleId: [key]}})}
          />
          <ReportTable
            labelTitle={t('day')}
            columns={columns}
            rows={rows}
            totals={totals}
            getLink={getDayLink}
          />
        </>
      )}
    </ReportLayout>
  );
}
