import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterBar} from '@/shared/ui/inputs/FilterBar';
import {CLIENT_TYPE_FILTERS, type CustomerSearch} from '../model/useCustomerSearch';

export function CustomerFilters({
  searchText,
  clientType,
  setSearchText,
  setClientType,
}: CustomerSearch): ReactElement {
  const {t} = useTranslation('customers');
  return (
    <FilterBar
      searchLabel={t('search')}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      options={CLIENT_TYPE_FILTERS.map(value => ({value, label: t(`clientType.${value}`)}))}
      value={clientType}
      onChange={setClientType}
    />
  );
}
