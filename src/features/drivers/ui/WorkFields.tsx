import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {EmploymentType} from '@/shared/api/generated/api.schemas';
import {FormTextField} from '@/shared/forms/FormTextField';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {FieldFrame} from '@/shared/ui/inputs/FieldFrame';
import {OptionRow} from '@/shared/ui/inputs/OptionRow';
import type {DriverFormState} from '../model/useDriverForm';

export function WorkFields({form}: Pick<DriverFormState, 'form'>): ReactElement {
  const {t} = useTranslation('drivers');
  const {field} = useController({control: form.control, name: 'employmentType'});
  return (
    <>
      <FormTextField
        control={form.control}
        name="licenceNo"
        label={t('fields.licenceNo')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FieldFrame label={t('fields.employmentType')}>
        <DividedRows>
          {Object.values(EmploymentType).map(type => (
            <OptionRow
              key={type}
              title={t(`employmentTypes.${type}`)}
              isSelected={type === field.value}
              onPress={() => field.onChange(type)}
            />
          ))}
        </DividedRows>
      </FieldFrame>
    </>
  );
}
