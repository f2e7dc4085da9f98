import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {WebsiteKeyCard} from '@/entities/website-key/WebsiteKeyCard';
import type {Company} from '@/shared/api/generated/api.schemas';
import {FormTextField} from '@/shared/forms/FormTextField';
import {Button} from '@/shared/ui/buttons/Button';
import {Card} from '@/shared/ui/display/Card';
import {ErrorNotice} from '@/shared/ui/feedback/ErrorNotice';
import {FormContent} from '@/shared/ui/layout/FormContent';
import {Screen} from '@/shared/ui/layout/Screen';
import {useCompanyForm} from '../model/useCompanyForm';
import {DepotCard} from './DepotCard';

export function CompanyForm({company}: {company: Company}): ReactElement {
  const {t} = useTranslation('company');
  const {form, error, isSaving, submit} = useCompanyForm(company);
  return (
    <Screen
      title={t('details.title')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('details.save')} isLoading={isSaving} onPress={submit} />
        </>
      }>
      <FormContent hasSuggestions>
        <Card>
          <FormTextField
            control={form.control}
            name="name"
            label={t('details.name')}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('phone')}
          />
          <FormTextField
            control={form.control}
            name="phone"
            label={t('details.phone')}
            inputMode="tel"
            returnKeyType="done"
          />
        </Card>
        <DepotCard control={form.control} savedAddress={company.depotAddress} />
        <WebsiteKeyCard />
      </FormContent>
    </Screen>
  );
}
