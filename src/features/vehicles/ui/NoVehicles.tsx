import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {useIsAdmin} from '@/shared/session/useCurrentUser';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';

export function NoVehicles(): ReactElement {
  const {t} = useTranslation('vehicles');
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const addAction = {
    icon: Plus,
    label: t('add'),
    onPress: () => navigation.navigate('VehicleForm'),
  };
  return (
    <EmptyState
      icon={Truck}
      title={t('empty.title')}
      message={t(isAdmin ? 'empty.adminMessage' : 'empty.dispatcherMessage')}
      action={isAdmin ? addAction : undefined}
    />
  );
}
