import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/ui/buttons/Button';
import {ErrorNotice} from '@/shared/ui/feedback/ErrorNotice';
import {Columns} from '@/shared/ui/layout/Columns';
import {DRIVER_FORM_TABS} from '../model/driverFormTabs';
import type {DriverFormState} from '../model/useDriverForm';

/** A new driver is entered tab by tab. An existing one is saved from any tab. */
export function DriverFormFooter({
  savedDriver,
  tab,
  error,
  isSaving,
  selectTab,
  continueToTab,
  submit,
  reload,
}: DriverFormState): ReactElement {
  const {t} = useTranslation(['drivers', 'common']);
  const tabIndex = DRIVER_FORM_TABS.indexOf(tab);
  const previousTab = savedDriver ? undefined : DRIVER_FORM_TABS[tabIndex - 1];
  const nextTab = savedDriver ? undefined : DRIVER_FORM_TABS[tabIndex + 1];
  return (
    <>
      <ErrorNotice error={error} onReload={reload} />
      <Columns weights={[1, 2.5]}>
        {previousTab && (
          <Button
            variant="secondary"
            label={t('common:actions.back')}
            onPress={() => selectTab(previousTab)}
          />
        )}
        {nextTab ? (
          <Button
            label={t('form.next', {tab: t(`form.tabs.${nextTab}`)})}
            onPress={() => continueToTab(nextTab)}
          />
        ) : (
          <Button label={t('form.save')} isLoading={isSaving} onPress={submit} />
        )}
      </Columns>
    </>
  );
}
