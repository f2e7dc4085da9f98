import {yupResolver} from '@hookform/resolvers/yup';
import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Driver} from '@/shared/api/generated/api.schemas';
import {createDriver, getDriver, updateDriver} from '@/shared/api/generated/drivers';
import {useRecordForm, type RecordForm} from '@/shared/forms/useRecordForm';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {getTabsOfFields, TAB_FIELD_NAMES, type DriverFormTab} from './driverFormTabs';
import {
  driverFormSchema,
  toDriverChanges,
  toFormValues,
  toNewDriver,
  type DriverFormValues,
} from './driverFormValues';
import {getDriverQueryKey} from './useDriver';

export interface DriverFormState extends RecordForm<DriverFormValues> {
  /** Undefined for a new driver. */
  savedDriver: Driver | undefined;
  tab: DriverFormTab;
  invalidTabs: DriverFormTab[];
  selectTab: (tab: DriverFormTab) => void;
  /** Selects `nextTab` if the current tab is valid. */
  continueToTab: (nextTab: DriverFormTab) => void;
}

function saveDriver(values: DriverFormValues, id: string, updatedAt?: string): Promise<Driver> {
  return updatedAt
    ? updateDriver(id, toDriverChanges(values, updatedAt))
    : createDriver(toNewDriver(values, id));
}

export function useDriverForm(savedDriver: Driver | undefined): DriverFormState {
  const {t} = useTranslation('drivers');
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const [tab, setTab] = useState<DriverFormTab>('personal');
  const recordForm = useRecordForm<Driver, DriverFormValues>({
    initialRecord: savedDriver,
    resolver: yupResolver(driverFormSchema),
    changes: ['drivers', 'vehicles', 'bookings', 'routes', 'conversations'],
    toFormValues,
    async loadRecord(id) {
      const driver = await getDriver(id);
      queryClient.setQueryData(getDriverQueryKey(id), driver);
      return driver;
    },
    saveRecord: saveDriver,
    onSaved(driver) {
      queryClient.setQueryData(getDriverQueryKey(driver.id), driver);
      showToast(savedDriver ? t('form.saved') : t('form.added', {name: driver.name}));
      navigation.goBack();
    },
    onInvalid: fieldNames => setTab(currentTab => getTabsOfFields(fieldNames)[0] ?? currentTab),
  });
  const {form} = recordForm;

  async function continueToTab(nextTab: DriverFormTab): Promise<void> {
    if (await form.trigger(TAB_FIELD_NAMES[tab], {shouldFocus: true, shouldTouch: true})) {
      setTab(nextTab);
    }
  }

  return {
    ...recordForm,
    savedDriver,
    tab,
    invalidTabs: getTabsOfFields(Object.keys(form.formState.errors)),
    selectTab: setTab,
    continueToTab: nextTab => void continueToTab(nextTab),
  };
}
