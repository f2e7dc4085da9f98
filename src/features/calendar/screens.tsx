import {RootStack} from '@/shared/navigation/RootStack';
import {CalendarScreen} from './ui/CalendarScreen';

export const calendarScreens = <RootStack.Screen name="Calendar" component={CalendarScreen} />;
