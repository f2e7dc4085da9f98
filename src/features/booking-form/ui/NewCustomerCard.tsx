import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CustomerFields} from '@/entities/customer/CustomerFields';
import {TextButton} from '@/shared/ui/buttons/TextButton';
import {requestConfirmation} from '@/shared/ui/sheets/confirmationStore';
import type {NewCustomerForm} from '../model/useNewCustomer';
import {FormCard} from './FormCard';

export function NewCustomerCard({newCustomer}: {newCustomer: NewCustomerForm}): ReactElement {
  const {t} = useTranslation(['bookingForm', 'common']);

  async function returnToSearch(): Promise<void> {
    const canClose =
      !newCustomer.hasChanges ||
      (await requestConfirmation({
        title: t('customer.discardTitle'),
        message: t('common:discard.message'),
        confirmLabel: t('common:discard.confirm'),
        cancelLabel: t('common:discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) {
      newCustomer.closeForm();
    }
  }

  return (
    <FormCard
      title={t('customer.create')}
      action={
        <TextButton label={t('customer.searchInstead')} onPress={() => void returnToSearch()} />
      }>
      <CustomerFields form={newCustomer.form} />
    </FormCard>
  );
}
