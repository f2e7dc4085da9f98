import {useState} from 'react';
import type {Vehicle} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import type {Coordinates, MapMarker} from '@/shared/services/MapView';
import {applyPing, useLiveVehicleStore} from '../model/liveVehicleStore';
import {VehicleLabelPin} from './VehicleLabelPin';

function getAppearanceKey({rego, online}: Vehicle, isSelected: boolean): string {
  return `${rego} ${online} ${isSelected}`;
}

function createMarker(vehicle: Vehicle, position: Coordinates, isSelected: boolean): MapMarker {
  const {id, rego, online} = vehicle;
  return {
    id,
    position,
    accessibilityLabel: `${rego}, ${i18n.t(online ? 'online' : 'offline')}`,
    appearanceKey: getAppearanceKey(vehicle, isSelected),
    zIndex: isSelected ? 2 : Number(online),
    content: <VehicleLabelPin rego={rego} isOnline={online} isSelected={isSelected} />,
  };
}

/** Returns a marker for each vehicle that has a position. An unchanged marker keeps its identity. */
export function useFleetMarkers(vehicles: Vehicle[], selectedId: string | null): MapMarker[] {
  const pings = useLiveVehicleStore();
  const [markerCache] = useState(() => new Map<string, MapMarker>());

  return vehicles.flatMap(fetchedVehicle => {
    const vehicle = applyPing(fetchedVehicle, pings[fetchedVehicle.id]);
    if (!vehicle.position) {
      return [];
    }
    const isSelected = vehicle.id === selectedId;
    const cachedMarker = markerCache.get(vehicle.id);
    if (
      cachedMarker?.position === vehicle.position &&
      cachedMarker.appearanceKey === getAppearanceKey(vehicle, isSelected)
    ) {
      return cachedMarker;
    }
    const marker = createMarker(vehicle, vehicle.position, isSelected);
    markerCache.set(vehicle.id, marker);
    return marker;
  });
}
