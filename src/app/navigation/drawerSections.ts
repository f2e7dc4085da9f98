import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Contact from 'lucide-react-native/icons/contact';
import IdCard from 'lucide-react-native/icons/id-card';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Receipt from 'lucide-react-native/icons/receipt';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';

export const DRAWER_SECTIONS = [
  {
    name: 'operations',
    isAdminOnly: false,
    entries: [
      {screen: 'Dispatch', icon: LayoutDashboard},
      {screen: 'Calendar', icon: CalendarDays},
      {screen: 'Drivers', icon: IdCard},
      {screen: 'Customers', icon: Contact},
      {screen: 'Reports', icon: ChartColumn},
    ],
  },
  {
    name: 'company',
    isAdminOnly: true,
    entries: [
      {screen: 'Staff', icon: Users},
      {screen: 'RateCards', icon: Receipt},
      {screen: 'CompanyDetails', icon: Warehouse},
    ],
  },
  {name: 'account', isAdminOnly: false, entries: [{screen: 'Settings', icon: Settings}]},
] as const;

export type DrawerDestination = (typeof DRAWER_SECTIONS)[number]['entries'][number]['screen'];
