import {useMemo, useState} from 'react';
import type {Vehicle} from '@/shared/api/generated/api.schemas';
import {matchesSearch} from '@/shared/lib/text';

export const PRESENCE_FILTERS = ['all', 'online', 'offline'] as const;

type PresenceFilter = (typeof PRESENCE_FILTERS)[number];

export interface VehicleFilters {
  presence: PresenceFilter;
  searchText: string;
  /** The vehicles that match the search, under each presence filter. */
  vehiclesByPresence: Record<PresenceFilter, Vehicle[]>;
  setPresence: (presence: PresenceFilter) => void;
  setSearchText: (text: string) => void;
  clearFilters: () => void;
}

export function useVehicleFilters(vehicles: Vehicle[]): VehicleFilters {
  const [presence, setPresence] = useState<PresenceFilter>('all');
  const [searchText, setSearchText] = useState('');

  const vehiclesByPresence = useMemo(() => {
    // A plate reads CX-81-LM or CX·81·LM, and is stored without the separators.
    const query = searchText.replace(/[.·-]/g, ' ');
    const all = vehicles.filter(({rego, driver}) =>
      matchesSearch(`${rego} ${driver?.name ?? ''}`, query),
    );
    return {
      all,
      online: all.filter(vehicle => vehicle.online),
      offline: all.filter(vehicle => !vehicle.online),
    };
  }, [vehicles, searchText]);

  function clearFilters(): void {
    setPresence('all');
    setSearchText('');
  }

  return {presence, searchText, vehiclesByPresence, setPresence, setSearchText, clearFilters};
}
