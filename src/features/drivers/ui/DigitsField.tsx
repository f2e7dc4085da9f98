import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import type {FormTextFieldProps} from '@/shared/forms/FormTextField';
import {useColors} from '@/shared/theme/useTheme';
import {TextField} from '@/shared/ui/inputs/TextField';
import {stripSeparators} from '../model/accountNumbers';
import type {DriverFormValues} from '../model/driverFormValues';

interface DigitsFieldProps extends FormTextFieldProps<DriverFormValues> {
  maxDigitCount: number;
  isValid: (text: string) => boolean;
}

/** A number that gets a tick once it is valid, and its error as soon as its last digit is typed. */
export function DigitsField({
  control,
  name,
  maxDigitCount,
  isValid,
  ...fieldProps
}: DigitsFieldProps): ReactElement {
  const colors = useColors();
  const {field, fieldState} = useController({control, name});

  function changeText(text: string): void {
    field.onChange(text);
    if (stripSeparators(text).length >= maxDigitCount) {
      // Marks the field as touched, which starts its validation. The input keeps the focus.
      field.onBlur();
    }
  }

  return (
    <TextField
      inputMode="numeric"
      autoComplete="off"
      returnKeyType="done"
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      trailing={
        isValid(field.value) && (
          <View style={styles.tick}>
            <CircleCheck size={20} color={colors.tones.success.text} />
          </View>
        )
      }
      onChangeText={changeText}
      onBlur={field.onBlur}
    />
  );
}

const styles = StyleSheet.create({
  tick: {paddingHorizontal: 12},
});
