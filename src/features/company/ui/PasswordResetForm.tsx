import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StaffUser} from '@/shared/api/generated/api.schemas';
import {FormPasswordField} from '@/shared/forms/FormPasswordField';
import {PASSWORD_HINT} from '@/shared/forms/passwordRule';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/buttons/Button';
import {ErrorNotice} from '@/shared/ui/feedback/ErrorNotice';
import {usePasswordResetForm} from '../model/usePasswordResetForm';

interface PasswordResetFormProps {
  user: StaffUser;
  onSaved: () => void;
}

export function PasswordResetForm({user, onSaved}: PasswordResetFormProps): ReactElement {
  const {t} = useTranslation('company');
  const {form, error, isSaving, submit} = usePasswordResetForm(user, onSaved);
  return (
    <>
      <AppText color="textSecondary">{t('staff.resetEffect')}</AppText>
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('staff.newPassword')}
        hint={PASSWORD_HINT}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button label={t('staff.resetPassword')} isLoading={isSaving} onPress={submit} />
    </>
  );
}
