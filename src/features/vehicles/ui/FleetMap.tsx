import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Vehicle} from '@/shared/api/generated/api.schemas';
import {Notice} from '@/shared/ui/feedback/Notice';
import {useBottomInset} from '@/shared/ui/layout/useBottomInset';
import {MapPanel} from '@/shared/ui/map/MapPanel';
import {useVehicleFilters} from '../model/useVehicleFilters';
import {useFleetMarkers} from './useFleetMarkers';
import {VehicleCard} from './VehicleCard';
import {VehicleFilterBar} from './VehicleFilterBar';

/** Leaves the map's logo and attribution uncovered. */
const ATTRIBUTION_HEIGHT = 36;

export function FleetMap({vehicles}: {vehicles: Vehicle[]}): ReactElement {
  const {t} = useTranslation(['vehicles', 'common']);
  const bottomInset = useBottomInset();
  const filters = useVehicleFilters(vehicles);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const visibleVehicles = filters.vehiclesByPresence[filters.presence];
  const selectedVehicle = visibleVehicles.find(vehicle => vehicle.id === selectedId);
  const markers = useFleetMarkers(visibleVehicles, selectedId);
  const unlocatedCount = visibleVehicles.length - markers.length;

  return (
    <>
      <VehicleFilterBar filters={filters} />
      <MapPanel
        markers={markers}
        fitKey={`${filters.presence} ${filters.searchText}`}
        bottomInset={bottomInset}
        onMarkerPress={setSelectedId}
        style={styles.map}
      />
      <View style={[styles.overlay, {bottom: bottomInset + ATTRIBUTION_HEIGHT}]}>
        {selectedVehicle && <VehicleCard vehicle={selectedVehicle} />}
        {!selectedVehicle && unlocatedCount > 0 && (
          <Notice tone="primary" message={t('map.unlocated', {count: unlocatedCount})} />
        )}
        {visibleVehicles.length === 0 && (
          <Notice
            tone="primary"
            message={t('common:states.noResultsTitle')}
            action={{label: t('common:actions.clearFilters'), onPress: filters.clearFilters}}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
  overlay: {position: 'absolute', left: 16, right: 16},
});
