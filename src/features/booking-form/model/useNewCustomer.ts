import {yupResolver} from '@hookform/resolvers/yup';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {
  customerFormSchema,
  toCustomerFormValues,
  toCustomerInput,
  type CustomerFormValues,
} from '@/entities/customer/customerForm';
import {useSaveCustomer} from '@/entities/customer/useSaveCustomer';
import type {Customer, NewCustomer} from '@/shared/api/generated/api.schemas';
import {applyFieldErrors} from '@/shared/forms/applyFieldErrors';
import {useRetryableCreate} from '@/shared/forms/useRetryableCreate';
import {useServices} from '@/shared/services/useServices';

export interface NewCustomerForm {
  form: UseFormReturn<CustomerFormValues>;
  isOpen: boolean;
  hasChanges: boolean;
  isSaving: boolean;
  error: Error | null;
  /** Prefills the name or phone with `searchText`. */
  openForm: (searchText: string) => void;
  closeForm: () => void;
  saveCustomer: (onSaved: (customer: Customer) => void) => void;
}

/** The customer that is created inside the first step. */
export function useNewCustomer(): NewCustomerForm {
  const {createId} = useServices();
  const [draftId, setDraftId] = useState<string | null>(null);
  const {mutateAsync: sendCustomer} = useSaveCustomer();
  const createRecord = useRetryableCreate();
  const mutation = useMutation({
    mutationFn: (fields: NewCustomer & {id: string}) =>
      createRecord(updatedAt => sendCustomer({...fields, updatedAt})),
  });
  const form = useForm<CustomerFormValues>({
    defaultValues: toCustomerFormValues(),
    resolver: yupResolver(customerFormSchema),
  });
  const {isDirty} = form.formState;

  function openForm(searchText: string): void {
    const isPhone = /^[\d\s()+-]+$/.test(searchText);
    form.reset(toCustomerFormValues(isPhone ? {phone: searchText} : {name: searchText}));
    setDraftId(createId());
  }

  function closeForm(): void {
    mutation.reset();
    setDraftId(null);
  }

  function saveCustomer(onSaved: (customer: Customer) => void): void {
    void form.handleSubmit(values =>
      mutation.mutate(
        {...toCustomerInput(values), id: draftId ?? createId()},
        {
          onSuccess(customer) {
            setDraftId(null);
            onSaved(customer);
          },
          onError: error => applyFieldErrors(form, error),
        },
      ),
    )();
  }

  const isOpen = draftId !== null;
  const {isPending: isSaving, error} = mutation;
  return {
    form,
    isOpen,
    hasChanges: isOpen && isDirty,
    isSaving,
    error,
    openForm,
    closeForm,
    saveCustomer,
  };
}
