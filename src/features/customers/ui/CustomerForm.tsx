import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CustomerFields} from '@/entities/customer/CustomerFields';
import type {Customer} from '@/shared/api/generated/api.schemas';
import {RecordFormFooter} from '@/shared/forms/RecordFormFooter';
import {Card} from '@/shared/ui/display/Card';
import {FormContent} from '@/shared/ui/layout/FormContent';
import {Screen} from '@/shared/ui/layout/Screen';
import {useCustomerForm} from '../model/useCustomerForm';

export function CustomerForm({customer}: {customer: Customer | undefined}): ReactElement {
  const {t} = useTranslation('customers');
  const state = useCustomerForm(customer);
  return (
    <Screen
      title={t(customer ? 'form.editTitle' : 'form.newTitle')}
      subtitle={customer?.name}
      leading="close"
      footer={<RecordFormFooter state={state} submitLabel={t('form.save')} />}>
      <FormContent>
        <Card>
          <CustomerFields form={state.form} />
        </Card>
      </FormContent>
    </Screen>
  );
}
