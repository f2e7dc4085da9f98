import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormPasswordField} from '@/shared/forms/FormPasswordField';
import {FormTextField} from '@/shared/forms/FormTextField';
import {PASSWORD_HINT} from '@/shared/forms/passwordRule';
import {RecordFormFooter} from '@/shared/forms/RecordFormFooter';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {Card} from '@/shared/ui/display/Card';
import {Notice} from '@/shared/ui/feedback/Notice';
import {FormContent} from '@/shared/ui/layout/FormContent';
import {Screen} from '@/shared/ui/layout/Screen';
import {useStaffForm} from '../model/useStaffForm';
import {RoleCard} from './RoleCard';

export function StaffFormScreen({route}: ScreenProps<'StaffForm'>): ReactElement {
  const {t} = useTranslation('company');
  const user = route.params?.user;
  const state = useStaffForm(user);
  const {form} = state;
  return (
    <Screen
      title={t(user ? 'staffForm.editTitle' : 'staffForm.newTitle')}
      leading="close"
      footer={
        <RecordFormFooter state={state} submitLabel={t(user ? 'staffForm.save' : 'staff.issue')} />
      }>
      <FormContent>
        <Card>
          <FormTextField
            control={form.control}
            name="name"
            label={t('staffForm.name')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('email')}
          />
          <FormTextField
            control={form.control}
            name="email"
            label={t('staffForm.email')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType={user ? 'done' : 'next'}
            onSubmitEditing={user ? undefined : () => form.setFocus('password')}
          />
          {!user && (
            <>
              <FormPasswordField
                control={form.control}
                name="password"
                label={t('staffForm.password')}
                hint={PASSWORD_HINT}
                autoComplete="off"
                returnKeyType="done"
              />
              <Notice tone="information" message={t('staffForm.handover')} />
            </>
          )}
        </Card>
        <RoleCard control={form.control} />
      </FormContent>
    </Screen>
  );
}
