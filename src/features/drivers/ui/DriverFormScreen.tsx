import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {LoadFailure} from '@/shared/ui/feedback/LoadFailure';
import {SectionsSkeleton} from '@/shared/ui/feedback/SectionsSkeleton';
import {Screen} from '@/shared/ui/layout/Screen';
import {useDriver} from '../model/useDriver';
import {DriverForm} from './DriverForm';

export function DriverFormScreen({route}: ScreenProps<'DriverForm'>): ReactElement {
  const {t} = useTranslation('drivers');
  const driverId = route.params?.driverId;
  const {data: driver, error, refetch} = useDriver(driverId);
  if (driver || !driverId) {
    return <DriverForm initialDriver={driver} />;
  }
  return (
    <Screen title={t('form.editTitle')} leading="close">
      {error ? <LoadFailure error={error} onRetry={() => void refetch()} /> : <SectionsSkeleton />}
    </Screen>
  );
}
