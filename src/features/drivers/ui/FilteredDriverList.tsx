import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DriverSummary} from '@/shared/api/generated/api.schemas';
import {useToday} from '@/shared/lib/useToday';
import {useIsAdmin} from '@/shared/session/useCurrentUser';
import {NoResults} from '@/shared/ui/feedback/NoResults';
import {FilterBar} from '@/shared/ui/inputs/FilterBar';
import {CardList} from '@/shared/ui/layout/CardList';
import {PRESENCE_FILTERS, useDriverFilters, type PresenceFilter} from '../model/useDriverFilters';
import {DriverCard} from './DriverCard';

interface FilteredDriverListProps {
  drivers: DriverSummary[];
  initialPresence: PresenceFilter;
  onRefresh: () => Promise<unknown>;
}

export function FilteredDriverList({
  drivers,
  initialPresence,
  onRefresh,
}: FilteredDriverListProps): ReactElement {
  const {t} = useTranslation('drivers');
  const isAdmin = useIsAdmin();
  const today = useToday();
  const filters = useDriverFilters(drivers, initialPresence);
  const visibleDrivers = filters.driversByPresence[filters.presence];
  return (
    <>
      <FilterBar
        searchLabel={t('search')}
        searchText={filters.searchText}
        onSearchTextChange={filters.setSearchText}
        options={PRESENCE_FILTERS.map(value => ({
          value,
          label: t(`presenceFilters.${value}`),
          count: filters.driversByPresence[value].length,
        }))}
        value={filters.presence}
        onChange={filters.setPresence}
      />
      {visibleDrivers.length === 0 ? (
        <NoResults onClear={filters.clearFilters} />
      ) : (
        <CardList
          isBelowFilters
          hasFloatingButton={isAdmin}
          data={visibleDrivers}
          renderItem={({item}) => <DriverCard driver={item} today={today} />}
          onRefresh={onRefresh}
        />
      )}
    </>
  );
}
