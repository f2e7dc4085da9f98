import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {LoadingScreen} from '@/shared/ui/layout/LoadingScreen';
import {useDriver} from '../model/useDriver';
import {DriverForm} from './DriverForm';

export function DriverFormScreen({route}: ScreenProps<'DriverForm'>): ReactElement {
  const {t} = useTranslation('drivers');
  const driverId = route.params?.driverId;
  const query = useDriver(driverId);
  if (driverId && !query.data) {
    return <LoadingScreen title={t('form.editTitle')} leading="close" query={query} />;
  }
  return <DriverForm initialDriver={query.data} />;
}
