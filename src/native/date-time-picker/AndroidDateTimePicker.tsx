import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from '@/shared/services/DateTimePicker';
import {fromPickerDate, getPickerRange, toPickerDate} from './pickerValue';

export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const {isVisible, mode, value, onConfirm, onClose} = props;

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getPickerRange(props),
      mode,
      value: toPickerDate(mode, value),
      is24Hour: true,
      onDismiss: onClose,
      onError: onClose,
      onValueChange(_event, date) {
        onClose();
        onConfirm(fromPickerDate(mode, date));
      },
    });
  });

  useEffect(() => {
    if (isVisible) {
      openDialog();
    }
  }, [isVisible]);

  return null;
}
