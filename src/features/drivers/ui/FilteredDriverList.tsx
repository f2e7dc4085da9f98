import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DriverSummary} from '@/shared/api/generated/api.schemas';
import {useToday} from '@/shared/lib/useToday';
import {useIsAdmin} from '@/shared/session/useCurrentUser';
import {NoResults} from '@/shared/ui/feedback/NoResults';
import {Chip} from '@/shared/ui/inputs/Chip';
import {SearchField} from '@/shared/ui/inputs/SearchField';
import {CardList} from '@/shared/ui/layout/CardList';
import {ScrollRow} from '@/shared/ui/layout/ScrollRow';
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
            label={t(`presenceFilters.${presence}`)}
            count={filters.driversByPresence[presence].length}
            isSelected={presence === filters.presence}
            onPress={() => filters.setPresence(presence)}
          />
        ))}
      </ScrollRow>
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

const styles = StyleSheet.create({
  search: {marginHorizontal: 16, marginTop: 12},
});
