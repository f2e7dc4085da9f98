import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {matchesSearch} from '@/shared/lib/text';
import {AppText} from '@/shared/ui/AppText';
import {SectionLabel} from '@/shared/ui/display/SectionLabel';
import {Chip} from '@/shared/ui/inputs/Chip';
import {ChipGroup} from '@/shared/ui/inputs/ChipGroup';
import {SearchField} from '@/shared/ui/inputs/SearchField';
import type {FilterGroup} from '../model/useFilterGroups';

/** A longer group, as in a large fleet, gets a search field. */
const MAX_CHIP_COUNT = 20;

interface FilterSectionProps {
  group: FilterGroup;
  selectedValues: string[];
  onToggle: (value: string) => void;
}

export function FilterSection({group, selectedValues, onToggle}: FilterSectionProps): ReactElement {
  const {t} = useTranslation('bookings');
  const [searchText, setSearchText] = useState('');
  const title = t(`filters.${group.name}`);
  const matches = group.options.filter(option => matchesSearch(option.label, searchText));
  const visibleOptions = matches.filter(
    (option, index) => index < MAX_CHIP_COUNT || selectedValues.includes(option.value),
  );
  const hiddenCount = matches.length - visibleOptions.length;

  return (
    <View style={styles.section}>
      <SectionLabel label={title} />
      {group.options.length > MAX_CHIP_COUNT && (
        <SearchField
          label={t('filters.find', {group: title.toLowerCase()})}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ChipGroup>
        {visibleOptions.map(({value, label}) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={selectedValues.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
      </ChipGroup>
      {hiddenCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('filters.hiddenOptions', {hiddenCount})}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 8, paddingVertical: 4},
});
