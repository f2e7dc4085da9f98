import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@/shared/forms/FormTextField';
import {isValidPhone} from '@/shared/lib/phone';
import type {DriverFormState} from '../model/useDriverForm';
import {DigitsField} from './DigitsField';

const MAX_E164_DIGIT_COUNT = 15;

export function PersonalFields({form}: Pick<DriverFormState, 'form'>): ReactElement {
  const {t} = useTranslation('drivers');
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <DigitsField
        control={form.control}
        name="phone"
        label={t('fields.phone')}
        inputMode="tel"
        maxDigitCount={MAX_E164_DIGIT_COUNT}
        isValid={isValidPhone}
      />
    </>
  );
}
