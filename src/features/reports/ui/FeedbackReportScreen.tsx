import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {exportFeedbackReport, getFeedbackReport} from '@/shared/api/generated/reports';
import {formatNumber} from '@/shared/lib/numbers';
import {SectionLabel} from '@/shared/ui/display/SectionLabel';
import {formatRating} from '../model/formatFigure';
import {FiguresCard} from './FiguresCard';
import {LowestRatedCard} from './LowestRatedCard';
import {RankingCard} from './RankingCard';
import {ReportLayout} from './ReportLayout';
import {ShareTable} from './ShareTable';

export function FeedbackReportScreen(): ReactElement {
  const {t} = useTranslation('reports', {keyPrefix: 'feedback'});
  return (
    <ReportLayout name="feedback" getReport={getFeedbackReport} exportReport={exportFeedbackReport}>
      {({totals, rows, lowestRated}) => {
        const ratings = rows.map(({key, ratingCount}) => ({
          label: t('stars', {count: Number(key)}),
          value: ratingCount,
          filters: {feedbackRating: Number(key)},
        }));
        return (
          <>
            <FiguresCard
              figures={[
                {label: t('average'), value: formatRating(totals.meanRating)},
                {label: t('ratings'), value: formatNumber(totals.ratingCount)},
              ]}
            />
            <RankingCard title={t('chartTitle')} tone="warning" bars={ratings} />
            <ShareTable labelTitle={t('rating')} rows={ratings} />
            <SectionLabel isAboveCard label={t('lowestRated')} />
            <LowestRatedCard bookings={lowestRated} />
          </>
        );
      }}
    </ReportLayout>
  );
}
