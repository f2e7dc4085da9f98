import Banknote from 'lucide-react-native/icons/banknote';
import Boxes from 'lucide-react-native/icons/boxes';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import IdCard from 'lucide-react-native/icons/id-card';
import Package from 'lucide-react-native/icons/package';
import Star from 'lucide-react-native/icons/star';
import Timer from 'lucide-react-native/icons/timer';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';

export const REPORT_SECTIONS = [
  {
    name: 'operations',
    reports: [
      {name: 'daily', icon: CalendarCheck},
      {name: 'bookings', icon: Package},
      {name: 'cod', icon: Banknote},
      {name: 'capacity', icon: Boxes},
    ],
  },
  {
    name: 'service',
    reports: [
      {name: 'deliveryTime', icon: Timer},
      {name: 'failedByReason', icon: CircleX},
      {name: 'failedByDriver', icon: UserX},
      {name: 'feedback', icon: Star},
    ],
  },
  {
    name: 'people',
    reports: [
      {name: 'drivers', icon: IdCard},
      {name: 'staff', icon: Users},
    ],
  },
] as const;
