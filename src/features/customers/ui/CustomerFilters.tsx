import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip} from '@/shared/ui/inputs/Chip';
import {SearchField} from '@/shared/ui/inputs/SearchField';
import {ScrollRow} from '@/shared/ui/layout/ScrollRow';
import {CLIENT_TYPE_FILTERS, type CustomerSearch} from '../model/useCustomerSearch';

export function CustomerFilters({
  searchText,
  clientType,
  setSearchText,
  setClientType,
}: CustomerSearch): ReactElement {
  const {t} = useTranslation('customers');
  return (
    <>
      <SearchField
        label={t('search')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <ScrollRow>
        {CLIENT_TYPE_FILTERS.map(filter => (
          <Chip
            key={filter}
            label={t(`clientType.${filter}`)}
            isSelected={filter === clientType}
            onPress={() => setClientType(filter)}
          />
        ))}
      </ScrollRow>
    </>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: 16, marginTop: 12},
});
