import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '@/shared/ui/inputs/Chip';
import {ScrollRow} from '@/shared/ui/layout/ScrollRow';
import {getFilterValues, toggleFilterValue, type DayFilters} from '../model/dayFilters';
import {useFilterGroups} from '../model/useFilterGroups';

interface ActiveFiltersProps {
  filters: DayFilters;
  onChange: (filters: DayFilters) => void;
}

/** A removable chip for each filter value, apart from the statuses, which have their own row. */
export function ActiveFilters({filters, onChange}: ActiveFiltersProps): ReactElement | null {
  const {t} = useTranslation('bookings');
  const chips = useFilterGroups()
    .filter(group => group.name !== 'status')
    .flatMap(({name, options}) =>
      getFilterValues(filters, name).map(value => ({
        name,
        value,
        label: options.find(option => option.value === value)?.label ?? t(`filters.${name}`),
      })),
    );
  if (chips.length === 0) {
    return null;
  }

  return (
    <View style={styles.row}>
      <ScrollRow>
        {chips.map(({name, value, label}) => (
          <Chip
            key={value}
            role="button"
            isSelected
            label={label}
            accessibilityLabel={t('filters.remove', {label})}
            trailingIcon={X}
            onPress={() => onChange(toggleFilterValue(filters, name, value))}
          />
        ))}
        <Chip role="button" label={t('filters.clear')} onPress={() => onChange({})} />
      </ScrollRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {marginTop: -12},
});
