import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Route from 'lucide-react-native/icons/route';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {BottomBar} from '@/shared/ui/layout/BottomBar';
import {BottomBarItem} from '@/shared/ui/layout/BottomBarItem';
import type {ActionName} from '../model/useBookingActions';
import {usePlanRoute} from '../model/usePlanRoute';

const ACTIONS = [
  {name: 'assign', icon: UserPlus},
  {name: 'unassign', icon: UserMinus},
  {name: 'status', icon: CircleDot},
  {name: 'reschedule', icon: CalendarClock},
] as const;

interface BulkBarProps {
  bookings: Booking[];
  onAction: (name: ActionName) => void;
  onRoutePlanned: () => void;
}

export function BulkBar({bookings, onAction, onRoutePlanned}: BulkBarProps): ReactElement {
  const {t} = useTranslation('bookings');
  const {planRoute, isPlanning} = usePlanRoute(bookings, onRoutePlanned);
  const isDisabled = bookings.length === 0 || isPlanning;
  return (
    <BottomBar role="toolbar">
      {ACTIONS.map(({name, icon}) => (
        <BottomBarItem
          key={name}
          icon={icon}
          label={t(`actions.${name}`)}
          isDisabled={isDisabled}
          onPress={() => onAction(name)}
        />
      ))}
      <BottomBarItem
        icon={Route}
        label={t(isPlanning ? 'actions.planning' : 'actions.planRoute')}
        isDisabled={isDisabled}
        onPress={planRoute}
      />
    </BottomBar>
  );
}
