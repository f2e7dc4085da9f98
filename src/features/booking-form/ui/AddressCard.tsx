import type {ReactElement} from 'react';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AddressField} from '@/entities/address/AddressField';
import {Notice} from '@/shared/ui/feedback/Notice';
import {getWarehouseEnd, type BookingFormValues} from '../model/formValues';
import {FormCard} from './FormCard';
import {WarehouseSwitch} from './WarehouseSwitch';

export function AddressCard({end}: {end: 'pickup' | 'dropoff'}): ReactElement {
  const {t} = useTranslation(['bookingForm', 'bookingTerms']);
  const {control, clearErrors} = useFormContext<BookingFormValues>();
  const [kind, useWarehouse, customerId] = useWatch({
    control,
    name: ['kind', 'useWarehouse', 'customerId'],
  });
  const {field, fieldState} = useController({control, name: `${end}Address`});
  const searchText = useController({control, name: `${end}SearchText`}).field;
  const error = fieldState.error?.message;
  const canBeWarehouse = getWarehouseEnd(kind) === end;
  const isWarehouse = canBeWarehouse && useWarehouse;

  return (
    <FormCard title={t(`bookingTerms:stopKind.${end}`)}>
      {canBeWarehouse && <WarehouseSwitch onToggle={() => clearErrors(field.name)} />}
      {isWarehouse && error ? <Notice tone="danger" message={error} /> : null}
      {!isWarehouse && (
        <AddressField
          ref={field.ref}
          isLabelHidden
          label={t(`address.${end}`)}
          customerId={customerId}
          value={field.value}
          error={error}
          onChange={field.onChange}
          initialSearchText={searchText.value}
          onSearchTextChange={searchText.onChange}
        />
      )}
    </FormCard>
  );
}
