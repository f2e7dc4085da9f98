import RadioTower from 'lucide-react-native/icons/radio-tower';
import type {ReactElement} from 'react';
import {AccessTokenRow} from '@/entities/access-token/AccessTokenRow';
import {useServices} from '@/shared/services/useServices';

/** Traccar Client's settings. With a distance filter or stop detection, a parked vehicle goes offline. */
const TRACKER_SETTINGS = 'accuracy=high&distance=0&interval=30&stop_detection=false';

export function TrackerRow({vehicleId}: {vehicleId: string}): ReactElement {
  const serverUrl = `${useServices().apiUrl}/tracking/osmand`;
  return (
    <AccessTokenRow
      subjectType="tracker"
      subjectId={vehicleId}
      icon={RadioTower}
      serverUrl={serverUrl}
      getQrCodeText={token => `${serverUrl}?id=${token}&${TRACKER_SETTINGS}`}
    />
  );
}
