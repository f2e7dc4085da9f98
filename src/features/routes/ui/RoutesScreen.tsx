import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteList} from '@/entities/route/useRouteList';
import {formatDate} from '@/shared/lib/formatDate';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useToday} from '@/shared/lib/useToday';
import type {TabScreenProps} from '@/shared/navigation/paramLists';
import {useServices} from '@/shared/services/useServices';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {WeekStrip} from '@/shared/ui/inputs/WeekStrip';
import {Screen} from '@/shared/ui/layout/Screen';
import {DayRouteList} from './DayRouteList';
import {RouteListSkeleton} from './RouteListSkeleton';

export function RoutesScreen({navigation, route}: TabScreenProps<'Routes'>): ReactElement {
  const {t} = useTranslation(['common', 'routes']);
  const {DateTimePicker} = useServices();
  const datePicker = useDisclosure();
  const today = useToday();
  const date = route.params?.date ?? today;
  const query = useRouteList(date);

  /** Without a date parameter, the screen follows today across midnight. */
  function selectDate(nextDate: string): void {
    navigation.setParams({date: nextDate === today ? undefined : nextDate});
  }

  function loadNextPage(): void {
    if (query.hasNextPage) {
      void query.fetchNextPage({cancelRefetch: false});
    }
  }

  return (
    <Screen
      leading="menu"
      title={t('navigation.Routes')}
      subtitle={formatDate(date, 'monthYear')}
      dataUpdatedAt={query.dataUpdatedAt}
      headerContent={<WeekStrip date={date} onChange={selectDate} />}
      actions={
        <>
          <IconButton
            icon={Plus}
            label={t('routes:form.newTitle')}
            onPress={() => navigation.navigate('NewRoute', {date})}
          />
          <IconButton icon={CalendarDays} label={t('actions.pickDate')} onPress={datePicker.open} />
        </>
      }>
      <QueryView query={query} skeleton={<RouteListSkeleton />}>
        {dayRoutes => (
          <DayRouteList
            key={date}
            date={date}
            dayRoutes={dayRoutes}
            canPlan={date >= today}
            isFetchingNextPage={query.isFetchingNextPage}
            onRefresh={query.refetch}
            onEndReached={loadNextPage}
          />
        )}
      </QueryView>
      <DateTimePicker
        isVisible={datePicker.isOpen}
        mode="date"
        title={t('actions.pickDate')}
        value={date}
        onConfirm={selectDate}
        onClose={datePicker.close}
      />
    </Screen>
  );
}
