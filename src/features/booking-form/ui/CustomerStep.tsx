import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {getCustomerQueryKey} from '@/entities/customer/useCustomer';
import type {Customer} from '@/shared/api/generated/api.schemas';
import type {BookingFormValues} from '../model/formValues';
import type {BookingFormModel} from '../model/useBookingForm';
import {CustomerSearchCard} from './CustomerSearchCard';
import {KindControl} from './KindControl';
import {NewCustomerCard} from './NewCustomerCard';
import {SelectedCustomerCard} from './SelectedCustomerCard';

export function CustomerStep({
  customerQuery,
  newCustomer,
}: Pick<BookingFormModel, 'customerQuery' | 'newCustomer'>): ReactElement {
  const queryClient = useQueryClient();
  const {field, fieldState} = useController<BookingFormValues, 'customerId'>({name: 'customerId'});
  const hasCustomer = field.value !== '';
  const error = fieldState.error?.message;

  function selectCustomer(customer: Customer): void {
    Keyboard.dismiss();
    queryClient.setQueryData(getCustomerQueryKey(customer.id), customer);
    field.onChange(customer.id);
  }

  return (
    <>
      <KindControl />
      {hasCustomer && (
        <SelectedCustomerCard
          customerQuery={customerQuery}
          error={error}
          onChange={() => field.onChange('')}
        />
      )}
      {newCustomer.isOpen && <NewCustomerCard newCustomer={newCustomer} />}
      {!hasCustomer && !newCustomer.isOpen && (
        <CustomerSearchCard
          inputRef={field.ref}
          error={error}
          onSelect={selectCustomer}
          onCreate={newCustomer.openForm}
        />
      )}
    </>
  );
}
