import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isValidBankAccount, isValidBsb} from '../model/accountNumbers';
import type {DriverFormState} from '../model/useDriverForm';
import {DigitsField} from './DigitsField';

export function PaymentFields({
  form,
  savedDriver,
}: Pick<DriverFormState, 'form' | 'savedDriver'>): ReactElement {
  const {t} = useTranslation('drivers');
  return (
    <>
      <DigitsField
        control={form.control}
        name="bankBsb"
        label={t('fields.bankBsb')}
        hint={t('form.bsbHint')}
        maxDigitCount={6}
        isValid={isValidBsb}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('bankAccount')}
      />
      <DigitsField
        control={form.control}
        name="bankAccount"
        label={t('fields.bankAccount')}
        placeholder={savedDriver?.bankAccount}
        hint={t(savedDriver ? 'form.keepHint' : 'form.bankAccountHint')}
        maxDigitCount={10}
        isValid={isValidBankAccount}
      />
    </>
  );
}
