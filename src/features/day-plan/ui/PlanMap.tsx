import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {createDepotMarker} from '@/entities/route/createDepotMarker';
import type {DayPlanPreview} from '@/shared/api/generated/api.schemas';
import {decodePolyline} from '@/shared/lib/decodePolyline';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {MapPanel} from '@/shared/ui/map/MapPanel';
import {getRouteColor} from '../model/proposedRoutes';

/** The summary panel's rounded top overlaps the map by this much. */
export const PANEL_RADIUS = 28;

export function PlanMap({preview}: {preview: DayPlanPreview}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const {markers, paths} = useMemo(() => {
    const routes = preview.routes.map((route, index) => ({
      ...route,
      color: getRouteColor(colors, index),
    }));
    const stopMarkers = routes.flatMap(({stops, color, vehicle}) =>
      stops.map(stop => ({
        id: `${stop.bookingId} ${stop.kind}`,
        position: stop.address,
        accessibilityLabel: `${stop.customerName}, ${vehicle.rego}`,
        appearanceKey: color,
        content: <View style={[styles.stop, {borderColor: color}]} />,
      })),
    );
    return {
      markers: [...stopMarkers, {...createDepotMarker(preview.depot), zIndex: 1}],
      paths: routes.map(({vehicle, polyline, color}) => ({
        id: vehicle.id,
        points: decodePolyline(polyline),
        color,
      })),
    };
  }, [colors, preview, styles]);

  return <MapPanel markers={markers} paths={paths} bottomInset={PANEL_RADIUS} style={styles.map} />;
}

const useStyles = createThemedStyles(colors => ({
  map: {flex: 1},
  stop: {
    width: 14,
    height: 14,
    borderWidth: 3,
    borderRadius: 7,
    backgroundColor: colors.cardBackground,
  },
}));
