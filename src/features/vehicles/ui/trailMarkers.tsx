import Truck from 'lucide-react-native/icons/truck';
import type {ParkedPeriod, Vehicle} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {toBusinessTime} from '@/shared/lib/businessTime';
import {formatWindow} from '@/shared/lib/formatDate';
import {joinParts} from '@/shared/lib/text';
import type {Coordinates, MapMarker} from '@/shared/services/MapView';
import {MapPin} from '@/shared/ui/map/MapPin';
import {describeMovement} from '../model/formatVehicle';
import {ParkedPin} from './ParkedPin';

export function createParkedMarker(period: ParkedPeriod): MapMarker {
  const times = formatWindow(toBusinessTime(period.startedAt), toBusinessTime(period.endedAt));
  return {
    id: period.startedAt,
    position: period,
    accessibilityLabel: i18n.t('vehicles:trail.parked', {times}),
    appearanceKey: 'parked',
    content: <ParkedPin />,
  };
}

export function createVehicleMarker(vehicle: Vehicle, position: Coordinates): MapMarker {
  const tone = vehicle.online ? 'primary' : 'neutral';
  return {
    id: vehicle.id,
    position,
    accessibilityLabel: joinParts(vehicle.rego, describeMovement(vehicle)),
    appearanceKey: tone,
    zIndex: 1,
    content: <MapPin isSelected icon={Truck} tone={tone} />,
  };
}
