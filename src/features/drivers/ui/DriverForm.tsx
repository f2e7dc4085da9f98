import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Driver} from '@/shared/api/generated/api.schemas';
import {Card} from '@/shared/ui/display/Card';
import {SegmentedControl} from '@/shared/ui/inputs/SegmentedControl';
import {FormContent} from '@/shared/ui/layout/FormContent';
import {Screen} from '@/shared/ui/layout/Screen';
import {DRIVER_FORM_TABS} from '../model/driverFormTabs';
import {useDriverForm} from '../model/useDriverForm';
import {DriverFormFooter} from './DriverFormFooter';
import {PaymentFields} from './PaymentFields';
import {PersonalFields} from './PersonalFields';
import {PrivacyNote} from './PrivacyNote';
import {TaxFields} from './TaxFields';
import {WorkFields} from './WorkFields';

export function DriverForm({initialDriver}: {initialDriver: Driver | undefined}): ReactElement {
  const {t} = useTranslation('drivers');
  const state = useDriverForm(initialDriver);
  const {form, savedDriver, tab, invalidTabs, selectTab} = state;
  const segments = DRIVER_FORM_TABS.map(value => ({
    value,
    label: t(`form.tabs.${value}`),
    errorLabel: invalidTabs.includes(value) ? t('form.tabError') : undefined,
  }));

  return (
    <Screen
      title={t(savedDriver ? 'form.editTitle' : 'form.newTitle')}
      subtitle={savedDriver?.name}
      leading="close"
      footer={<DriverFormFooter {...state} />}>
      <FormContent>
        <SegmentedControl
          label={t('form.tabsLabel')}
          segments={segments}
          value={tab}
          onChange={selectTab}
        />
        <Card>
          {tab === 'personal' && <PersonalFields form={form} />}
          {tab === 'work' && <WorkFields form={form} />}
          {tab === 'tax' && <TaxFields form={form} savedDriver={savedDriver} />}
          {tab === 'payment' && <PaymentFields form={form} savedDriver={savedDriver} />}
        </Card>
        {(tab === 'tax' || tab === 'payment') && <PrivacyNote />}
      </FormContent>
    </Screen>
  );
}
