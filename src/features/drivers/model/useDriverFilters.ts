import {useState} from 'react';
import {searchDrivers} from '@/entities/driver/searchDrivers';
import type {DriverSummary} from '@/shared/api/generated/api.schemas';

export const PRESENCE_FILTERS = ['all', 'online', 'offline'] as const;

export type PresenceFilter = (typeof PRESENCE_FILTERS)[number];

interface DriverFilters {
  searchText: string;
  presence: PresenceFilter;
  /** The drivers that match the search, under each presence filter. */
  driversByPresence: Record<PresenceFilter, DriverSummary[]>;
  setSearchText: (text: string) => void;
  setPresence: (presence: PresenceFilter) => void;
  clearFilters: () => void;
}

export function useDriverFilters(
  drivers: DriverSummary[],
  initialPresence: PresenceFilter,
): DriverFilters {
  const [searchText, setSearchText] = useState('');
  const [presence, setPresence] = useState(initialPresence);
  const matchingDrivers = searchDrivers(drivers, searchText);
  return {
    searchText,
    presence,
    driversByPresence: {
      all: matchingDrivers,
      online: matchingDrivers.filter(driver => driver.online),
      offline: matchingDrivers.filter(driver => !driver.online),
    },
    setSearchText,
    setPresence,
    clearFilters() {
      setSearchText('');
      setPresence('all');
    },
  };
}
