import {FORM_SCREEN_OPTIONS, RootStack} from '@/shared/navigation/RootStack';
import {CustomerFormScreen} from './ui/CustomerFormScreen';
import {CustomerProfileScreen} from './ui/CustomerProfileScreen';
import {CustomersScreen} from './ui/CustomersScreen';

export const customerScreens = (
  <>
    <RootStack.Screen name="Customers" component={CustomersScreen} />
    <RootStack.Screen name="CustomerProfile" component={CustomerProfileScreen} />
    <RootStack.Screen
      name="CustomerForm"
      component={CustomerFormScreen}
      options={FORM_SCREEN_OPTIONS}
    />
  </>
);
