import {createDrawerNavigator, type DrawerNavigationOptions} from '@react-navigation/drawer';
import type {ReactElement} from 'react';
import type {DrawerParamList} from '@/shared/navigation/paramLists';
import {DrawerMenu} from './DrawerMenu';
import {HomeTabs} from './HomeTabs';

const Drawer = createDrawerNavigator<DrawerParamList>();

const SCREEN_OPTIONS: DrawerNavigationOptions = {
  headerShown: false,
  drawerType: 'front',
  drawerStyle: {borderTopRightRadius: 0, borderBottomRightRadius: 0},
};

export function HomeDrawer(): ReactElement {
  return (
    <Drawer.Navigator
      screenOptions={SCREEN_OPTIONS}
      drawerContent={props => <DrawerMenu {...props} />}>
      <Drawer.Screen name="Tabs" component={HomeTabs} />
    </Drawer.Navigator>
  );
}
