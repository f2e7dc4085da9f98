import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {Card} from '@/shared/ui/display/Card';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {useBiometricMethod} from '../model/useBiometricSetting';
import {BiometricSwitchRow} from './BiometricSwitchRow';

export function SecurityCard(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useAppNavigation();
  const biometricMethod = useBiometricMethod();
  return (
    <Card variant="rows">
      <DividedRows>
        <ListRow
          icon={KeyRound}
          title={t('password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        {biometricMethod && <BiometricSwitchRow method={biometricMethod} />}
      </DividedRows>
    </Card>
  );
}
