import Warehouse from 'lucide-react-native/icons/warehouse';
import {i18n} from '@/shared/i18n/i18n';
import type {Coordinates, MapMarker} from '@/shared/services/MapView';
import {MapPin} from '@/shared/ui/map/MapPin';

export function createDepotMarker(position: Coordinates): MapMarker {
  return {
    id: 'depot',
    position,
    accessibilityLabel: i18n.t('routes:depot'),
    content: <MapPin icon={Warehouse} tone="neutral" />,
    appearanceKey: 'depot',
  };
}
