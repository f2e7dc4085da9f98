import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterBar} from '@/shared/ui/inputs/FilterBar';
import {PRESENCE_FILTERS, type VehicleFilters} from '../model/useVehicleFilters';

export function VehicleFilterBar({filters}: {filters: VehicleFilters}): ReactElement {
  const {t} = useTranslation('vehicles');
  const options = PRESENCE_FILTERS.map(value => ({
    value,
    label: t(`filters.${value}`),
    count: filters.vehiclesByPresence[value].length,
  }));
  return (
    <FilterBar
      searchLabel={t('search')}
      searchText={filters.searchText}
      onSearchTextChange={filters.setSearchText}
      options={options}
      value={filters.presence}
      onChange={filters.setPresence}
    />
  );
}
