import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Vehicle} from '@/shared/api/generated/api.schemas';
import {decodePolyline} from '@/shared/lib/decodePolyline';
import {useToday} from '@/shared/lib/useToday';
import {useColors} from '@/shared/theme/useTheme';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {MapPanel} from '@/shared/ui/map/MapPanel';
import {useTrail} from '../model/vehicleQueries';
import {TrailDateButton} from './TrailDateButton';
import {createParkedMarker, createVehicleMarker} from './trailMarkers';
import {TrailSummary} from './TrailSummary';

export function TrailMap({vehicle}: {vehicle: Vehicle}): ReactElement {
  const {primary: color} = useColors();
  const isFocused = useIsFocused();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [recentreCount, setRecentreCount] = useState(0);
  const trailQuery = useTrail(vehicle.id, date, isFocused && vehicle.online && date === today);
  const trail = trailQuery.data;

  const paths = useMemo(
    () =>
      trail?.sections.map(({polyline}, index) => ({
        id: String(index),
        points: decodePolyline(polyline),
        color,
      })),
    [trail, color],
  );
  const parkedMarkers = useMemo(() => trail?.parkedPeriods.map(createParkedMarker) ?? [], [trail]);
  const markers =
    date === today && vehicle.position
      ? [...parkedMarkers, createVehicleMarker(vehicle, vehicle.position)]
      : parkedMarkers;

  function showMarkerLabel(markerId: string): void {
    const pressedMarker = markers.find(marker => marker.id === markerId);
    if (pressedMarker) {
      showToast(pressedMarker.accessibilityLabel);
    }
  }

  return (
    <>
      <MapPanel
        markers={markers}
        paths={paths}
        fitKey={`${date} ${trail?.startedAt} ${recentreCount}`}
        onMarkerPress={showMarkerLabel}
        style={styles.map}>
        <TrailDateButton date={date} today={today} onChange={setDate} />
      </MapPanel>
      <TrailSummary query={trailQuery} onRecentre={() => setRecentreCount(recentreCount + 1)} />
    </>
  );
}

const styles = StyleSheet.create({map: {height: '36%', minHeight: 180}});
