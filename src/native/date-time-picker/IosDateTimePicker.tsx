import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {DateTimePickerProps} from '@/shared/services/DateTimePicker';
import {useActiveColorScheme, useColors} from '@/shared/theme/useTheme';
import {DateTimeSheet} from '@/shared/ui/sheets/DateTimeSheet';
import {fromPickerDate, getPickerRange, toPickerDate} from './pickerValue';

/** iOS takes the clock format from the locale, and en-AU's is 12-hour. */
const LOCALE_WITH_24_HOUR_CLOCK = 'en-GB';

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const {mode} = props;
  return (
    <DateTimeSheet {...props}>
      {(draftValue, setDraftValue) => (
        <DateTimePicker
          {...getPickerRange(props)}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={LOCALE_WITH_24_HOUR_CLOCK}
          accentColor={colors.primary}
          themeVariant={colorScheme}
          value={toPickerDate(mode, draftValue)}
          onValueChange={(_event, date) => setDraftValue(fromPickerDate(mode, date))}
          style={styles.picker}
        />
      )}
    </DateTimeSheet>
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
