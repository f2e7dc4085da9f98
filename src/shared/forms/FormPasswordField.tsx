import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../ui/buttons/IconButton';
import {FormTextField, type FormTextFieldProps} from './FormTextField';

export function FormPasswordField<Values extends FieldValues>(
  fieldProps: FormTextFieldProps<Values>,
): ReactElement {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
