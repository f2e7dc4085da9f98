import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ScrollRow} from '../layout/ScrollRow';
import {Chip} from './Chip';
import {SearchField} from './SearchField';

interface FilterBarProps<Value> {
  searchLabel: string;
  searchText: string;
  onSearchTextChange: (text: string) => void;
  options: {value: Value; label: string; count?: number}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A search field and a row of chips, of which one is selected, above a list. */
export function FilterBar<Value extends string>({
  searchLabel,
  searchText,
  onSearchTextChange,
  options,
  value,
  onChange,
}: FilterBarProps<Value>): ReactElement {
  return (
    <>
      <SearchField
        label={searchLabel}
        value={searchText}
        onChangeText={onSearchTextChange}
        style={styles.search}
      />
      <ScrollRow>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            count={option.count}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollRow>
    </>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: 16, marginTop: 12},
});
