import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BIOMETRIC_ICONS} from '@/entities/biometrics/biometricIcons';
import type {BiometricMethod} from '@/shared/services/Biometrics';
import {SwitchRow} from '@/shared/ui/inputs/SwitchRow';
import {useBiometricSetting} from '../model/useBiometricSetting';

export function BiometricSwitchRow({method}: {method: BiometricMethod}): ReactElement {
  const {t} = useTranslation(['settings', 'auth']);
  const {isEnabled, isSaving, setEnabled} = useBiometricSetting(method);
  return (
    <SwitchRow
      icon={BIOMETRIC_ICONS[method]}
      title={t('biometrics.title', {method: t(`auth:biometrics.methods.${method}`)})}
      subtitle={t('biometrics.subtitle')}
      value={isEnabled}
      disabled={isSaving}
      onChange={setEnabled}
    />
  );
}
