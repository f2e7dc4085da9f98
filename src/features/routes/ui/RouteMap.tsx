import {useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {createDepotMarker} from '@/entities/route/createDepotMarker';
import type {Route, RouteStop} from '@/shared/api/generated/api.schemas';
import {decodePolyline} from '@/shared/lib/decodePolyline';
import type {MapMarker} from '@/shared/services/MapView';
import {useColors} from '@/shared/theme/useTheme';
import {MapPanel} from '@/shared/ui/map/MapPanel';
import {MapPin} from '@/shared/ui/map/MapPin';
import {getStopLabel, getStopTone} from '../model/describeStop';

interface RouteMapProps {
  route: Route;
  stops: RouteStop[];
  focusedStop: RouteStop | undefined;
  bottomInset: number;
  onStopPress: (stopId: string) => void;
}

function createStopMarker(stop: RouteStop, isFocused: boolean): MapMarker {
  const tone = getStopTone(stop);
  return {
    id: stop.id,
    position: stop.address,
    accessibilityLabel: getStopLabel(stop),
    content: <MapPin label={String(stop.seq)} tone={tone} isSelected={isFocused} />,
    appearanceKey: `${stop.seq} ${tone} ${isFocused}`,
    zIndex: isFocused ? 2 : 1,
  };
}

export function RouteMap({
  route: {polyline, depotAddress, stopCount, avoidTolls},
  stops,
  focusedStop,
  bottomInset,
  onStopPress,
}: RouteMapProps): ReactElement {
  const {primary: color} = useColors();
  const paths = useMemo(
    () => (polyline ? [{id: 'route', points: decodePolyline(polyline), color}] : []),
    [polyline, color],
  );
  const unfocusedMarkers = useMemo(() => {
    const stopMarkers = stops.map(stop => createStopMarker(stop, false));
    return depotAddress ? [createDepotMarker(depotAddress), ...stopMarkers] : stopMarkers;
  }, [stops, depotAddress]);
  const markers = unfocusedMarkers.map(marker =>
    marker.id === focusedStop?.id ? createStopMarker(focusedStop, true) : marker,
  );

  function handleMarkerPress(markerId: string): void {
    if (stops.some(stop => stop.id === markerId)) {
      onStopPress(markerId);
    }
  }

  return (
    <MapPanel
      markers={markers}
      paths={paths}
      fitKey={`${stopCount} ${avoidTolls} ${bottomInset}`}
      bottomInset={bottomInset}
      onMarkerPress={handleMarkerPress}
      style={StyleSheet.absoluteFill}
    />
  );
}
