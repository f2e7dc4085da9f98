import {yupResolver} from '@hookform/resolvers/yup';
import {useMutation} from '@tanstack/react-query';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {mixed, object, type InferType} from 'yup';
import {hasErrorCode} from '@/shared/api/ApiError';
import type {Address, Company, CompanyInput} from '@/shared/api/generated/api.schemas';
import {saveCompany} from '@/shared/api/generated/company';
import {applyFieldErrors} from '@/shared/forms/applyFieldErrors';
import {createPhoneRule, createTextRule, requireValue} from '@/shared/forms/fieldRules';
import {useDiscardGuard} from '@/shared/forms/useDiscardGuard';
import {i18n} from '@/shared/i18n/i18n';
import {formatPhone} from '@/shared/lib/phone';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {showToast} from '@/shared/ui/feedback/toastStore';

const companyFormSchema = object({
  name: requireValue(createTextRule(), i18n.t('company:details.nameRequired')),
  phone: requireValue(createPhoneRule(), i18n.t('company:details.phoneRequired')),
  depotAddress: mixed<Address>()
    .nullable()
    .defined()
    .test('chosen', i18n.t('company:details.depotRequired'), address => address !== null),
});

export type CompanyFormValues = InferType<typeof companyFormSchema>;

interface CompanyFormState {
  form: UseFormReturn<CompanyFormValues>;
  error: Error | null;
  isSaving: boolean;
  submit: () => void;
}

export function useCompanyForm({name, phone, depotAddress}: Company): CompanyFormState {
  const navigation = useAppNavigation();
  const form = useForm<CompanyFormValues>({
    // A refetch updates the fields that the user has not changed.
    values: {name: name ?? '', phone: formatPhone(phone ?? ''), depotAddress},
    resetOptions: {keepDirtyValues: true},
    resolver: yupResolver(companyFormSchema),
  });
  const {allowLeaving} = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);

  const mutation = useMutation({
    mutationFn: (input: CompanyInput) => saveCompany(input),
    onSuccess: () => showToast(i18n.t('company:details.saved')),
    onError: error => applyFieldErrors(form, error),
    meta: {changes: ['company', 'bookings', 'routes']},
  });

  function closeScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  function saveDetails(values: CompanyFormValues): void {
    if (values.depotAddress) {
      mutation.mutate({...values, depotAddress: values.depotAddress}, {onSuccess: closeScreen});
    }
  }

  return {
    form,
    error: hasErrorCode(mutation.error, 'no_road_nearby') ? null : mutation.error,
    isSaving: mutation.isPending,
    submit: () => void form.handleSubmit(saveDetails)(),
  };
}
