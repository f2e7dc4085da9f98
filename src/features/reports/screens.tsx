import {RootStack} from '@/shared/navigation/RootStack';
import {ReportScreen} from './ui/ReportScreen';
import {ReportsScreen} from './ui/ReportsScreen';

export const reportScreens = (
  <>
    <RootStack.Screen name="Reports" component={ReportsScreen} />
    <RootStack.Screen name="Report" component={ReportScreen} />
  </>
);
