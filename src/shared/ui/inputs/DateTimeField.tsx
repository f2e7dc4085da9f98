import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type {ReactElement} from 'react';
import {isInCurrentYear} from '@/shared/lib/businessTime';
import {formatDate} from '@/shared/lib/formatDate';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {DateTimePickerProps} from '@/shared/services/DateTimePicker';
import {useServices} from '@/shared/services/useServices';
import type {FieldFrameProps} from './FieldFrame';
import {SelectField} from './SelectField';

interface DateTimeFieldProps
  extends
    FieldFrameProps,
    Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'> {
  onChange: (value: string) => void;
}

/** A date or a time that opens the platform's picker. */
export function DateTimeField({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...frameProps
}: DateTimeFieldProps): ReactElement {
  const {DateTimePicker} = useServices();
  const picker = useDisclosure();
  return (
    <>
      {mode === 'date' ? (
        <SelectField
          {...frameProps}
          icon={CalendarDays}
          value={formatDate(value, isInCurrentYear(value) ? 'long' : 'dayMonthYear')}
          onPress={picker.open}
        />
      ) : (
        <SelectField {...frameProps} isLabelInline value={value} onPress={picker.open} />
      )}
      <DateTimePicker
        isVisible={picker.isOpen}
        mode={mode}
        title={frameProps.label}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onConfirm={onChange}
        onClose={picker.close}
      />
    </>
  );
}
