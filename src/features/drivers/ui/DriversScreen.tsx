import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDriverList} from '@/entities/driver/useDriverList';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {useIsAdmin} from '@/shared/session/useCurrentUser';
import {FloatingButton} from '@/shared/ui/buttons/FloatingButton';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {Screen} from '@/shared/ui/layout/Screen';
import {FilteredDriverList} from './FilteredDriverList';

export function DriversScreen({navigation, route}: ScreenProps<'Drivers'>): ReactElement {
  const {t} = useTranslation('drivers');
  const isAdmin = useIsAdmin();
  const query = useDriverList();
  const driverCount = query.data?.length ?? 0;
  const onlineCount = query.data?.filter(driver => driver.online).length ?? 0;
  const addAction = {icon: Plus, label: t('add'), onPress: () => navigation.navigate('DriverForm')};

  return (
    <Screen
      title={t('title')}
      subtitle={driverCount > 0 ? t('onlineSummary', {onlineCount, driverCount}) : undefined}
      dataUpdatedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {drivers =>
          drivers.length > 0 ? (
            <FilteredDriverList
              drivers={drivers}
              initialPresence={route.params?.presence ?? 'all'}
              onRefresh={query.refetch}
            />
          ) : (
            <EmptyState
              icon={IdCard}
              title={t('emptyTitle')}
              message={t(isAdmin ? 'emptyMessage' : 'emptyMessageForDispatcher')}
              action={isAdmin ? addAction : undefined}
            />
          )
        }
      </QueryView>
      {isAdmin && driverCount > 0 && <FloatingButton {...addAction} />}
    </Screen>
  );
}
