import {useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {createDepotMarker} from '@/entities/route/createDepotMarker';
import type {Address} from '@/shared/api/generated/api.schemas';
import {MapPanel} from '@/shared/ui/map/MapPanel';

export function DepotMap({address}: {address: Address}): ReactElement {
  const markers = useMemo(() => [createDepotMarker(address)], [address]);
  return <MapPanel markers={markers} fitKey={address.text} style={styles.map} />;
}

const styles = StyleSheet.create({
  map: {height: 190, borderRadius: 16},
});
