import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useServices} from '@/shared/services/useServices';
import {AccessTokenRow} from './AccessTokenRow';

/** For administrators only. */
export function DriverTokenRow({driverId}: {driverId: string}): ReactElement {
  const {apiUrl} = useServices();
  return (
    <AccessTokenRow
      subjectType="driver"
      subjectId={driverId}
      icon={Smartphone}
      serverUrl={apiUrl}
    />
  );
}
