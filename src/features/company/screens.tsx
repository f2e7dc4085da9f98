import {FORM_SCREEN_OPTIONS, RootStack} from '@/shared/navigation/RootStack';
import {CompanyDetailsScreen} from './ui/CompanyDetailsScreen';
import {StaffFormScreen} from './ui/StaffFormScreen';
import {StaffScreen} from './ui/StaffScreen';

export const companyScreens = (
  <>
    <RootStack.Screen name="Staff" component={StaffScreen} />
    <RootStack.Screen name="StaffForm" component={StaffFormScreen} options={FORM_SCREEN_OPTIONS} />
    <RootStack.Screen name="CompanyDetails" component={CompanyDetailsScreen} />
  </>
);
