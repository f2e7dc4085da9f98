import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDriverList} from '@/entities/driver/useDriverList';
import {RouteCard} from '@/entities/route/RouteCard';
import type {DayRoutes} from '@/entities/route/useRouteList';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {CardList} from '@/shared/ui/layout/CardList';
import {ScrollContent} from '@/shared/ui/layout/ScrollContent';
import {PlanDayCard} from './PlanDayCard';

interface DayRouteListProps {
  date: string;
  dayRoutes: DayRoutes;
  canPlan: boolean;
  isFetchingNextPage: boolean;
  onRefresh: () => Promise<unknown>;
  onEndReached: () => void;
}

export function DayRouteList({
  date,
  dayRoutes: {items, ...counts},
  canPlan,
  ...listProps
}: DayRouteListProps): ReactElement {
  const {t} = useTranslation('routes');
  const navigation = useAppNavigation();
  const {data: drivers} = useDriverList();
  const presenceByDriverId = useMemo(
    () => new Map(drivers?.map(driver => [driver.id, driver.online])),
    [drivers],
  );
  const planDayCard =
    canPlan && counts.unroutedCount > 0 ? (
      <PlanDayCard {...counts} onPlan={() => navigation.navigate('DayPlan', {date})} />
    ) : null;

  if (items.length === 0) {
    return (
      <ScrollContent onRefresh={listProps.onRefresh}>
        {planDayCard}
        <EmptyState
          icon={RouteIcon}
          title={t('list.emptyTitle')}
          message={t(planDayCard ? 'list.emptyWithBookings' : 'list.emptyMessage')}
          action={{
            label: t('list.buildRoute'),
            icon: Plus,
            variant: planDayCard ? 'secondary' : 'primary',
            onPress: () => navigation.navigate('NewRoute', {date}),
          }}
        />
      </ScrollContent>
    );
  }
  return (
    <CardList
      {...listProps}
      data={items}
      extraData={presenceByDriverId}
      ListHeaderComponent={planDayCard}
      renderItem={({item}) => (
        <RouteCard
          route={item}
          isDriverOnline={item.driverId ? presenceByDriverId.get(item.driverId) : undefined}
          onPress={() => navigation.navigate('RouteEditor', {routeId: item.id})}
        />
      )}
    />
  );
}
