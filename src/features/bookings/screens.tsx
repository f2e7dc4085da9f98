import {RootStack} from '@/shared/navigation/RootStack';
import {BookingDetailScreen} from './ui/BookingDetailScreen';
import {BookingListScreen} from './ui/BookingListScreen';
import {BookingSearchScreen} from './ui/BookingSearchScreen';

export const bookingScreens = (
  <>
    <RootStack.Screen name="BookingDetail" component={BookingDetailScreen} />
    <RootStack.Screen name="BookingList" component={BookingListScreen} />
    <RootStack.Screen name="BookingSearch" component={BookingSearchScreen} />
  </>
);
