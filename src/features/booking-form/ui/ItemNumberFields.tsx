import type {ReactElement} from 'react';
import {useFormContext, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@/shared/forms/FormTextField';
import {FieldFrame} from '@/shared/ui/inputs/FieldFrame';
import {Columns} from '@/shared/ui/layout/Columns';
import type {BookingFormValues} from '../model/formValues';

const FIELD_NAMES = ['qty', 'weightKg', 'volumeM3'] as const;

/** An item's quantity, weight and volume. Their errors go below the row, since a column is too narrow. */
export function ItemNumberFields({index}: {index: number}): ReactElement {
  const {t} = useTranslation('bookingForm', {keyPrefix: 'items'});
  const {control, setFocus} = useFormContext<BookingFormValues>();
  const errors = useFormState({control}).errors.items?.[index];
  const number = index + 1;
  const messages = FIELD_NAMES.flatMap(name => {
    const message = errors?.[name]?.message;
    return message ? t('fieldError', {field: t(name), message}) : [];
  });

  return (
    <FieldFrame isLabelHidden label={t('title', {number})} error={messages.join('\n')}>
      <Columns>
        {FIELD_NAMES.map((name, fieldIndex) => {
          const nextName = FIELD_NAMES[fieldIndex + 1];
          return (
            <FormTextField
              key={name}
              isErrorHidden
              control={control}
              name={`items.${index}.${name}`}
              label={t(name)}
              aria-label={t('fieldLabel', {number, field: t(name)})}
              placeholder="0"
              inputMode={name === 'qty' ? 'numeric' : 'decimal'}
              selectTextOnFocus
              returnKeyType={nextName ? 'next' : 'done'}
              onSubmitEditing={() => nextName && setFocus(`items.${index}.${nextName}`)}
            />
          );
        })}
      </Columns>
    </FieldFrame>
  );
}
