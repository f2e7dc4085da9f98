import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BIOMETRIC_ICONS} from '@/entities/biometrics/biometricIcons';
import {getErrorCodeMessage} from '@/shared/api/getErrorMessage';
import {FormPasswordField} from '@/shared/forms/FormPasswordField';
import {FormTextField} from '@/shared/forms/FormTextField';
import {useSessionStore} from '@/shared/session/sessionStore';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/buttons/Button';
import {Card} from '@/shared/ui/display/Card';
import {Notice} from '@/shared/ui/feedback/Notice';
import {useSignInForm} from '../model/useSignInForm';

export function SignInCard(): ReactElement {
  const {t} = useTranslation('auth');
  const {form, failure, submit, biometricOption} = useSignInForm();
  const hasExpired = useSessionStore(state => state.hasExpired);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="metric">
        {t('signIn')}
      </AppText>
      {hasExpired && !failure && (
        <Notice tone="information" message={getErrorCodeMessage('unauthenticated')} />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('password')}
        autoComplete="current-password"
        returnKeyType="go"
        isInvalid={failure?.isPasswordWrong || undefined}
        onSubmitEditing={submit}
      />
      {failure && <Notice tone="danger" message={failure.message} />}
      <Button label={t('signIn')} isLoading={form.formState.isSubmitting} onPress={submit} />
      {biometricOption && (
        <Button
          variant="secondary"
          icon={BIOMETRIC_ICONS[biometricOption.method]}
          label={t('biometrics.action', {
            method: t(`biometrics.methods.${biometricOption.method}`),
          })}
          isLoading={biometricOption.isSigningIn}
          onPress={biometricOption.signIn}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 14, padding: 20},
});
