import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@/shared/forms/FormTextField';
import {TextButton} from '@/shared/ui/buttons/TextButton';
import type {BookingFormValues} from '../model/formValues';
import {FormCard} from './FormCard';
import {ItemNumberFields} from './ItemNumberFields';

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
      <ItemNumberFields index={index} />
    </FormCard>
  );
}
