import {orderBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StaffReport} from '@/shared/api/generated/api.schemas';
import {exportStaffReport, getStaffReport} from '@/shared/api/generated/reports';
import {formatNumber} from '@/shared/lib/numbers';
import {SegmentedControl} from '@/shared/ui/inputs/SegmentedControl';
import type {BookingLink} from '../model/rowLinks';
import {FiguresCard} from './FiguresCard';
import {RankingCard} from './RankingCard';
import {ReportLayout} from './ReportLayout';
import {ReportTable, type TableColumn} from './ReportTable';

type Totals = StaffReport['totals'];

const ACTIONS = ['created', 'edited', 'assigned'] as const;

function getStaffLink({key, label}: StaffReport['rows'][number]): BookingLink {
  return {label, filters: {actorId: key}};
}

export function StaffReportScreen(): ReactElement {
  const {t} = useTranslation('reports', {keyPrefix: 'staff'});
  const [action, setAction] = useState<(typeof ACTIONS)[number]>('created');

  function toColumn(measure: keyof Totals): TableColumn<Totals> {
    return {title: t(measure), format: values => formatNumber(values[measure])};
  }

  return (
    <ReportLayout name="staff" getReport={getStaffReport} exportReport={exportStaffReport}>
      {({totals, rows}) => (
        <>
          <FiguresCard
            figures={ACTIONS.map(measure => ({
              label: t(measure),
              value: formatNumber(totals[measure]),
            }))}
          />
          <SegmentedControl
            label={t('action')}
            segments={ACTIONS.map(value => ({value, label: t(value)}))}
            value={action}
            onChange={setAction}
          />
          <RankingCard
            title={t(`chartTitle.${action}`)}
            tone="primary"
            bars={orderBy(rows, [action], ['desc']).map(row => ({
              label: row.label,
              value: row[action],
              filters: {actorId: row.key, eventType: action},
            }))}
          />
          <ReportTable
            labelTitle={t('member')}
            columns={ACTIONS.map(toColumn)}
            rows={rows}
            totals={totals}
            getLink={getStaffLink}
          />
          <ReportTable
            labelTitle={t('member')}
            columns={[toColumn('smsSent'), toColumn('overrides')]}
            rows={rows}
            totals={totals}
            getLink={getStaffLink}
          />
        </>
      )}
    </ReportLayout>
  );
}
