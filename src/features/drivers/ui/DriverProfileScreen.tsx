import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDriverList} from '@/entities/driver/useDriverList';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {useIsAdmin} from '@/shared/session/useCurrentUser';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {SectionsSkeleton} from '@/shared/ui/feedback/SectionsSkeleton';
import {Screen} from '@/shared/ui/layout/Screen';
import {ScrollContent} from '@/shared/ui/layout/ScrollContent';
import {useDriver} from '../model/useDriver';
import {DriverContactCard} from './DriverContactCard';
import {DriverDetailsCard} from './DriverDetailsCard';
import {DriverWorkCard} from './DriverWorkCard';
import {RemoveDriverButton} from './RemoveDriverButton';
import {TaxAndPaymentCard} from './TaxAndPaymentCard';

export function DriverProfileScreen({
  navigation,
  route,
}: ScreenProps<'DriverProfile'>): ReactElement {
  const {t} = useTranslation('drivers');
  const {driverId} = route.params;
  const isAdmin = useIsAdmin();
  const query = useDriver(driverId);
  // The persisted list shows the profile at once, and offline, without the tax and payment details.
  const listQuery = useDriverList();
  const data = query.data ?? listQuery.data?.find(driver => driver.id === driverId);
  const canEdit = isAdmin && data?.active === true;

  return (
    <Screen
      title={t('profile.title')}
      dataUpdatedAt={query.dataUpdatedAt || listQuery.dataUpdatedAt}
      actions={
        canEdit && (
          <IconButton
            icon={Pencil}
            label={t('form.editTitle')}
            onPress={() => navigation.navigate('DriverForm', {driverId})}
          />
        )
      }>
      <QueryView
        query={{data, error: query.error, refetch: query.refetch}}
        skeleton={<SectionsSkeleton />}>
        {driver => (
          <ScrollContent onRefresh={query.refetch}>
            <DriverContactCard driver={driver} />
            <DriverWorkCard driver={driver} />
            <DriverDetailsCard driver={driver} />
            {isAdmin && <TaxAndPaymentCard driverId={driverId} />}
            {canEdit && <RemoveDriverButton driver={driver} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
