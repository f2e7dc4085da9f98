import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormPasswordField} from '@/shared/forms/FormPasswordField';
import {PASSWORD_HINT} from '@/shared/forms/passwordRule';
import {Button} from '@/shared/ui/buttons/Button';
import {Card} from '@/shared/ui/display/Card';
import {ErrorNotice} from '@/shared/ui/feedback/ErrorNotice';
import {Notice} from '@/shared/ui/feedback/Notice';
import {FormContent} from '@/shared/ui/layout/FormContent';
import {Screen} from '@/shared/ui/layout/Screen';
import {useChangePasswordForm} from '../model/useChangePasswordForm';

export function ChangePasswordScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const {form, error, isSaving, submit} = useChangePasswordForm();
  return (
    <Screen
      title={t('password.title')}
      leading="close"
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('password.title')} isLoading={isSaving} onPress={submit} />
        </>
      }>
      <FormContent>
        <Card>
          <FormPasswordField
            control={form.control}
            name="currentPassword"
            label={t('password.current')}
            autoComplete="current-password"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <FormPasswordField
            control={form.control}
            name="newPassword"
            label={t('password.new')}
            hint={PASSWORD_HINT}
            autoComplete="new-password"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('confirmation')}
          />
          <FormPasswordField
            control={form.control}
            name="confirmation"
            label={t('password.confirmation')}
            autoComplete="new-password"
            returnKeyType="done"
            onSubmitEditing={submit}
          />
        </Card>
        <Notice tone="information" message={t('password.effect')} />
      </FormContent>
    </Screen>
  );
}
