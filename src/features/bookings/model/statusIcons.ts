import type {LucideIcon} from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import PackageX from 'lucide-react-native/icons/package-x';
import Truck from 'lucide-react-native/icons/truck';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {BookingStatus} from '@/shared/api/generated/api.schemas';

export const STATUS_ICONS: Record<BookingStatus, LucideIcon> = {
  pending: Clock,
  assigned: UserPlus,
  in_transit: Truck,
  delivered: CircleCheck,
  failed: PackageX,
  cancelled: Ban,
};
