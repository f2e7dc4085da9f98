import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {ProposedRoute} from '@/shared/api/generated/api.schemas';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useColors} from '@/shared/theme/useTheme';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {describeProposedRoute, getRouteColor} from '../model/proposedRoutes';
import {ProposedStopsSheet} from './ProposedStopsSheet';

export function PlanRouteList({routes}: {routes: ProposedRoute[]}): ReactElement {
  const colors = useColors();
  const sheet = useDisclosure();
  const [openedRoute, setOpenedRoute] = useState<ProposedRoute | null>(null);
  return (
    <ScrollView contentContainerStyle={styles.list}>
      <DividedRows>
        {routes.map((route, index) => (
          <ListRow
            key={route.vehicle.id}
            leading={
              <View style={[styles.swatch, {backgroundColor: getRouteColor(colors, index)}]} />
            }
            title={route.vehicle.driverName}
            subtitle={describeProposedRoute(route)}
            onPress={() => {
              setOpenedRoute(route);
              sheet.open();
            }}
          />
        ))}
      </DividedRows>
      {openedRoute && <ProposedStopsSheet route={openedRoute} sheet={sheet} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: 16},
  swatch: {width: 6, height: 36, borderRadius: 3},
});
