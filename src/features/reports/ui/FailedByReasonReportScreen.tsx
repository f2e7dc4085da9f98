import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FailedReason} from '@/shared/api/generated/api.schemas';
import {exportFailedByReasonReport, getFailedByReasonReport} from '@/shared/api/generated/reports';
import {formatNumber} from '@/shared/lib/numbers';
import {FiguresCard} from './FiguresCard';
import {RankingCard} from './RankingCard';
import {ReportLayout} from './ReportLayout';
import {ShareTable} from './ShareTable';

export function FailedByReasonReportScreen(): ReactElement {
  const {t} = useTranslation(['reports', 'bookingTerms']);
  return (
    <ReportLayout
      name="failedByReason"
      getReport={getFailedByReasonReport}
      exportReport={exportFailedByReasonReport}
      filters={{status: ['failed']}}>
      {({totals, rows}) => {
        const reasons = rows.map(({key, failed}) => {
          const failedReason = key as FailedReason;
          return {
            label: t(`bookingTerms:failedReason.${failedReason}`),
            value: failed,
            filters: {failedReason},
          };
        });
        return (
          <>
            <FiguresCard
              figures={[
                {label: t('bookingTerms:status.failed'), value: formatNumber(totals.failed)},
                {label: t('failedByDriver.mainReason'), value: reasons[0]?.label ?? ''},
              ]}
            />
            <RankingCard title={t('failedByReason.chartTitle')} tone="danger" bars={reasons} />
            <ShareTable labelTitle={t('failedByReason.reason')} rows={reasons} />
          </>
        );
      }}
    </ReportLayout>
  );
}
