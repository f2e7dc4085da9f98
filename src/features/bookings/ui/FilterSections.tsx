import type {ReactElement} from 'react';
import {getFilterValues, toggleFilterValue, type DayFilters} from '../model/dayFilters';
import {useFilterGroups} from '../model/useFilterGroups';
import {FilterSection} from './FilterSection';

interface FilterSectionsProps {
  filters: DayFilters;
  onChange: (filters: DayFilters) => void;
}

export function FilterSections({filters, onChange}: FilterSectionsProps): ReactElement[] {
  return useFilterGroups()
    .filter(group => group.options.length > 0)
    .map(group => (
      <FilterSection
        key={group.name}
        group={group}
        selectedValues={getFilterValues(filters, group.name)}
        onToggle={value => onChange(toggleFilterValue(filters, group.name, value))}
      />
    ));
}
