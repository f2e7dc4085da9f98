import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip} from '@/shared/ui/inputs/Chip';
import {SearchField} from '@/shared/ui/inputs/SearchField';
import {ScrollRow} from '@/shared/ui/layout/ScrollRow';
import {PRESENCE_FILTERS, type VehicleFilters} from '../model/useVehicleFilters';

export function VehicleFilterBar({filters}: {filters: VehicleFilters}): ReactElement {
  const {t} = useTranslation('vehicles');
  return (
    <>
      <SearchField
        label={t('search')}
        value={filters.searchText}
        onChangeText={filters.setSearchText}
        style={styles.search}
      />
      <ScrollRow>
        {PRESENCE_FILTERS.map(presence => (
          <Chip
            key={presence}
            label={t(`filters.${presence}`)}
            count={filters.vehiclesByPresence[presence].length}
            isSelected={presence === filters.presence}
            onPress={() => filters.setPresence(presence)}
          />
        ))}
      </ScrollRow>
    </>
  );
}

const styles = StyleSheet.create({search: {paddingHorizontal: 16, paddingTop: 12}});
