import {yupResolver} from '@hookform/resolvers/yup';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Driver} from '@/shared/api/generated/api.schemas';
import {createDriver, getDriver, updateDriver} from '@/shared/api/generated/drivers';
import {applyFieldErrors} from '@/shared/forms/applyFieldErrors';
import {useDiscardGuard} from '@/shared/forms/useDiscardGuard';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {useServices} from '@/shared/services/useServices';
import {showErrorToast, showToast} from '@/shared/ui/feedback/toastStore';
import {getTabsOfFields, TAB_FIELD_NAMES, type DriverFormTab} from './driverFormTabs';
import {
  driverFormSchema,
  toDriverChanges,
  toFormValues,
  toNewDriver,
  type DriverFormValues,
} from './driverFormValues';
import {getDriverQueryKey} from './useDriver';

export interface DriverFormState {
  form: UseFormReturn<DriverFormValues>;
  /** The version that the form edits. Undefined for a new driver. */
  savedDriver: Driver | undefined;
  tab: DriverFormTab;
  invalidTabs: DriverFormTab[];
  error: Error | null;
  isSaving: boolean;
  selectTab: (tab: DriverFormTab) => void;
  /** Selects `nextTab` if the current tab is valid. */
  continueToTab: (nextTab: DriverFormTab) => void;
  submit: () => void;
  /** Loads the latest version after a conflict, and keeps the fields that the user changed. */
  reload: () => void;
}

export function useDriverForm(initialDriver: Driver | undefined): DriverFormState {
  const {t} = useTranslation('drivers');
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const [newDriverId] = useState(useServices().createId);
  const [savedDriver, setSavedDriver] = useState(initialDriver);
  const [tab, setTab] = useState<DriverFormTab>('personal');
  const form = useForm<DriverFormValues>({
    mode: 'onTouched',
    defaultValues: toFormValues(initialDriver),
    context: {isNewDriver: !savedDriver},
    resolver: yupResolver(driverFormSchema),
  });
  const {allowLeaving} = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);

  function showFirstInvalidTab(fieldNames: string[]): void {
    setTab(currentTab => getTabsOfFields(fieldNames)[0] ?? currentTab);
  }

  const mutation = useMutation({
    mutationFn: (values: DriverFormValues) =>
      savedDriver
        ? updateDriver(savedDriver.id, toDriverChanges(values, savedDriver.updatedAt))
        : createDriver(toNewDriver(values, newDriverId)),
    onSuccess(driver) {
      queryClient.setQueryData(getDriverQueryKey(driver.id), driver);
      showToast(savedDriver ? t('form.saved') : t('form.added', {name: driver.name}));
      allowLeaving();
      navigation.goBack();
    },
    onError: error => showFirstInvalidTab(applyFieldErrors(form, error)),
    meta: {changes: ['drivers', 'vehicles', 'bookings', 'routes', 'conversations']},
  });

  async function reloadDriver(): Promise<void> {
    const driver = savedDriver && (await getDriver(savedDriver.id));
    setSavedDriver(driver);
    form.reset(toFormValues(driver), {keepDirtyValues: true});
    mutation.reset();
  }

  const submitForm = form.handleSubmit(
    values => mutation.mutate(values),
    errors => showFirstInvalidTab(Object.keys(errors)),
  );

  return {
    form,
    savedDriver,
    tab,
    invalidTabs: getTabsOfFields(Object.keys(form.formState.errors)),
    error: mutation.error,
    isSaving: mutation.isPending,
    selectTab: setTab,
    continueToTab: nextTab =>
      void form
        .trigger(TAB_FIELD_NAMES[tab], {shouldFocus: true, shouldTouch: true})
        .then(isValid => isValid && setTab(nextTab)),
    submit: () => void submitForm(),
    reload: () => void reloadDriver().catch(showErrorToast),
  };
}
