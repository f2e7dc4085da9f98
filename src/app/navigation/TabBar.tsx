import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import Truck from 'lucide-react-native/icons/truck';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUnreadCount} from '@/features/chat/model/useUnreadCount';
import {useTabBarStore} from '@/shared/navigation/useHiddenTabBar';
import {BottomBar} from '@/shared/ui/layout/BottomBar';
import {BottomBarItem} from '@/shared/ui/layout/BottomBarItem';

const TABS = [
  {name: 'Dispatch', icon: LayoutDashboard},
  {name: 'Bookings', icon: Package},
  {name: 'Routes', icon: Route},
  {name: 'Vehicles', icon: Truck},
  {name: 'Inbox', icon: MessageCircle},
] as const;

export function TabBar({state, navigation}: BottomTabBarProps): ReactElement | null {
  const {t} = useTranslation();
  const inboxUnreadCount = useUnreadCount();
  const {isHidden} = useTabBarStore();
  if (isHidden) {
    return null;
  }
  return (
    <BottomBar role="tablist">
      {TABS.map(({name, icon}) => {
        const label = t(`navigation.${name}`);
        const unreadCount = name === 'Inbox' ? inboxUnreadCount : 0;
        return (
          <BottomBarItem
            key={name}
            role="tab"
            icon={icon}
            label={label}
            accessibilityLabel={
              unreadCount > 0 ? t('navigation.unreadTab', {label, unreadCount}) : label
            }
            badgeCount={unreadCount}
            isSelected={state.routeNames[state.index] === name}
            onPress={() => navigation.navigate(name, undefined, {merge: true})}
          />
        );
      })}
    </BottomBar>
  );
}
