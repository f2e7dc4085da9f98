import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn()},
}));

async function openPicker(mode: 'date' | 'time', value: string) {
  const callbacks = {onConfirm: jest.fn(), onClose: jest.fn()};
  await render(
    <AndroidDateTimePicker isVisible mode={mode} title="Picker" value={value} {...callbacks} />,
  );
  return {dialog: (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0], ...callbacks};
}

it.each([
  ['date', '2027-10-03'],
  ['time', '02:30'],
] as const)('confirms an unchanged %s as %s', async (mode, value) => {
  const {dialog, onConfirm} = await openPicker(mode, value);

  dialog.onValueChange({}, dialog.value);

  expect(onConfirm).toHaveBeenCalledWith(value);
});

it('closes without a value when cancelled', async () => {
  const {dialog, onConfirm, onClose} = await openPicker('date', '2027-01-12');

  dialog.onDismiss();

  expect(onClose).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
