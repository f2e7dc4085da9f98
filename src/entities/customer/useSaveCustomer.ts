import {useMutation, useQueryClient, type UseMutationResult} from '@tanstack/react-query';
import type {Customer, NewCustomer} from '@/shared/api/generated/api.schemas';
import {createCustomer, updateCustomer} from '@/shared/api/generated/customers';
import {getCustomerQueryKey} from './useCustomer';

interface CustomerSubmission extends NewCustomer {
  /** For a new customer, generated once per form, so that a retry creates no duplicate. */
  id: string;
  /** Present for an edit. */
  updatedAt?: string;
}

export function useSaveCustomer(): UseMutationResult<Customer, Error, CustomerSubmission> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({id, updatedAt, ...fields}) =>
      updatedAt ? updateCustomer(id, {...fields, updatedAt}) : createCustomer({id, ...fields}),
    onSuccess: customer => queryClient.setQueryData(getCustomerQueryKey(customer.id), customer),
    // Bookings, routes and conversations show the customer's name.
    meta: {changes: ['customers', 'bookings', 'routes', 'conversations']},
  });
}
