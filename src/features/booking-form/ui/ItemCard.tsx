import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@/shared/forms/FormTextField';
import {TextButton} from '@/shared/ui/buttons/TextButton';
import {Columns} from '@/shared/ui/layout/Columns';
import type {BookingFormValues} from '../model/formValues';
import {FormCard} from './FormCard';

const NUMBER_FIELDS = ['qty', 'weightKg', 'volumeM3'] as const;

interface ItemCardProps {
  index: number;
  example: string;
  /** Absent for the only item. */
  onRemove?: () => void;
}

export function ItemCard({index, example, onRemove}: ItemCardProps): ReactElement {
  const {t} = useTranslation('bookingForm');
  const {control, setFocus} = useFormContext<BookingFormValues>();
  const number = index + 1;

  return (
    <FormCard
      title={t('items.title', {number})}
      action={
        onRemove && (
          <TextButton
            tone="danger"
            label={t('items.remove')}
            accessibilityLabel={t('items.removeLabel', {number})}
            onPress={onRemove}
          />
        )
      }>
      <FormTextField
        control={control}
        name={`items.${index}.description`}
        label={t('items.description')}
        aria-label={t('items.fieldLabel', {number, field: t('items.description')})}
        placeholder={example}
        returnKeyType="next"
        onSubmitEditing={() => setFocus(`items.${index}.qty`)}
      />
      <Columns>
        {NUMBER_FIELDS.map((field, fieldIndex) => {
          const nextField = NUMBER_FIELDS[fieldIndex + 1];
          return (
            <FormTextField
              key={field}
              control={control}
              name={`items.${index}.${field}`}
              label={t(`items.${field}`)}
              aria-label={t('items.fieldLabel', {number, field: t(`items.${field}`)})}
              placeholder="0"
              inputMode={field === 'qty' ? 'numeric' : 'decimal'}
              selectTextOnFocus
              returnKeyType={nextField ? 'next' : 'done'}
              onSubmitEditing={() => nextField && setFocus(`items.${index}.${nextField}`)}
            />
          );
        })}
      </Columns>
    </FormCard>
  );
}
