import {FORM_SCREEN_OPTIONS, RootStack} from '@/shared/navigation/RootStack';
import {ChangePasswordScreen} from './ui/ChangePasswordScreen';
import {SettingsScreen} from './ui/SettingsScreen';

export const settingsScreens = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen
      name="ChangePassword"
      component={ChangePasswordScreen}
      options={FORM_SCREEN_OPTIONS}
    />
  </>
);
