import {useQueryClient} from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AttentionCard} from '@/entities/attention/AttentionCard';
import {formatDate} from '@/shared/lib/formatDate';
import {useToday} from '@/shared/lib/useToday';
import type {TabScreenProps} from '@/shared/navigation/paramLists';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {Screen} from '@/shared/ui/layout/Screen';
import {ScrollContent} from '@/shared/ui/layout/ScrollContent';
import {useDispatchSummary} from '../model/useDispatchSummary';
import {DayHeadline} from './DayHeadline';
import {DispatchSkeleton} from './DispatchSkeleton';
import {QuickActions} from './QuickActions';
import {SetupPrompt} from './SetupPrompt';
import {StatusOverviewCard} from './StatusOverviewCard';
import {SummaryTiles} from './SummaryTiles';
import {WeekChartCard} from './WeekChartCard';

export function DispatchScreen({navigation}: TabScreenProps<'Dispatch'>): ReactElement {
  const {t} = useTranslation('dispatch');
  const queryClient = useQueryClient();
  const today = useToday();
  const summaryQuery = useDispatchSummary(today);
  return (
    <Screen
      leading="menu"
      title={t('title')}
      subtitle={formatDate(today, 'long')}
      dataUpdatedAt={summaryQuery.dataUpdatedAt}
      actions={
        <IconButton
          icon={Search}
          label={t('searchBookings')}
          onPress={() => navigation.navigate('BookingSearch')}
        />
      }>
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <QueryView query={summaryQuery} skeleton={<DispatchSkeleton />}>
          {summary => (
            <>
              <DayHeadline summary={summary} />
              <SummaryTiles summary={summary} />
              <QuickActions summary={summary} />
              <SetupPrompt summary={summary} />
              <AttentionCard />
              <WeekChartCard summary={summary} />
              <StatusOverviewCard summary={summary} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
