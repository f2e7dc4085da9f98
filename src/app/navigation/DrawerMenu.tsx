import {useDrawerStatus, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {openTab} from '@/shared/navigation/openTab';
import {useIsAdmin} from '@/shared/session/useCurrentUser';
import {Card} from '@/shared/ui/display/Card';
import {SectionLabel} from '@/shared/ui/display/SectionLabel';
import {ScrollContent} from '@/shared/ui/layout/ScrollContent';
import {DrawerEntry} from './DrawerEntry';
import {DrawerHeader} from './DrawerHeader';
import {DRAWER_SECTIONS, type DrawerDestination} from './drawerSections';

export function DrawerMenu({navigation, state}: DrawerContentComponentProps): ReactElement {
  const {t} = useTranslation();
  const isAdmin = useIsAdmin();
  const isClosed = useDrawerStatus() === 'closed';
  const currentTab = getFocusedRouteNameFromRoute(state.routes[0] ?? {}) ?? 'Dispatch';

  function openDestination(screen: DrawerDestination): void {
    navigation.closeDrawer();
    if (screen === 'Dispatch') {
      openTab(navigation, screen);
    } else {
      navigation.navigate(screen);
    }
  }

  return (
    <View aria-hidden={isClosed} style={styles.menu}>
      <DrawerHeader />
      <ScrollContent>
        {DRAWER_SECTIONS.filter(section => isAdmin || !section.isAdminOnly).map(section => (
          <Fragment key={section.name}>
            <SectionLabel isAboveCard label={t(`navigation.${section.name}`)} />
            <Card style={styles.section}>
              {section.entries.map(({screen, icon}) => (
                <DrawerEntry
                  key={screen}
                  icon={icon}
                  label={t(`navigation.${screen}`)}
                  isCurrent={screen === currentTab}
                  onPress={() => openDestination(screen)}
                />
              ))}
            </Card>
          </Fragment>
        ))}
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {flex: 1},
  section: {gap: 0, padding: 6},
});
