import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '@/shared/ui/inputs/SwitchRow';
import {formatTfn, isValidAbn, isValidTfn} from '../model/accountNumbers';
import type {DriverFormState} from '../model/useDriverForm';
import {DigitsField} from './DigitsField';

export function TaxFields({
  form,
  savedDriver,
}: Pick<DriverFormState, 'form' | 'savedDriver'>): ReactElement {
  const {t} = useTranslation('drivers');
  const {field: removalField} = useController({control: form.control, name: 'isTfnRemoved'});
  const keptTfn = removalField.value ? null : savedDriver?.tfn;

  function setTfnRemoved(isRemoved: boolean): void {
    form.resetField('tfn');
    removalField.onChange(isRemoved);
  }

  return (
    <>
      <DigitsField
        control={form.control}
        name="tfn"
        label={t('form.optionalLabel', {label: t('fields.tfn')})}
        placeholder={keptTfn ? formatTfn(keptTfn) : undefined}
        hint={t(keptTfn ? 'form.keepHint' : 'form.tfnHint')}
        readOnly={removalField.value}
        maxDigitCount={9}
        isValid={isValidTfn}
      />
      {savedDriver?.tfn ? (
        <SwitchRow
          title={t('form.removeTfn')}
          value={removalField.value}
          onChange={setTfnRemoved}
        />
      ) : null}
      <DigitsField
        control={form.control}
        name="abn"
        label={t('form.optionalLabel', {label: t('fields.abn')})}
        hint={t('form.abnHint')}
        maxDigitCount={11}
        isValid={isValidAbn}
      />
    </>
  );
}
