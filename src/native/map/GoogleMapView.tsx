import {useImperativeHandle, useMemo, useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {Polyline, PROVIDER_GOOGLE} from 'react-native-maps';
import type {MapViewProps} from '@/shared/services/MapView';
import {useActiveColorScheme} from '@/shared/theme/useTheme';
import {GoogleMapMarker} from './GoogleMapMarker';
import {toLatLng} from './toLatLng';

const INITIAL_SPAN_DEGREES = 0.2;

export function GoogleMapView({
  ref,
  mapType,
  initialCentre,
  markers,
  paths,
  bottomInset,
  onReady,
  onMarkerPress,
}: MapViewProps): ReactElement {
  const map = useRef<MapView>(null);
  const colorScheme = useActiveColorScheme();
  const [isMapReady, setIsMapReady] = useState(false);

  useImperativeHandle(ref, () => ({
    zoomBy(levelCount) {
      void map.current
        ?.getCamera()
        .then(({zoom = 0}) => map.current?.animateCamera({zoom: zoom + levelCount}));
    },
    centreOn: position => map.current?.animateCamera({center: toLatLng(position)}),
    fitTo: (points, edgePadding) =>
      map.current?.fitToCoordinates(points.map(toLatLng), {edgePadding, animated: false}),
  }));

  const polylines = useMemo(
    () =>
      paths.map(path => (
        <Polyline
          key={path.id}
          coordinates={path.points.map(toLatLng)}
          strokeColor={path.color}
          strokeWidth={4}
        />
      )),
    [paths],
  );

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      mapType={mapType === 'road' ? 'standard' : 'hybrid'}
      userInterfaceStyle={colorScheme}
      initialRegion={{
        ...toLatLng(initialCentre),
        latitudeDelta: INITIAL_SPAN_DEGREES,
        longitudeDelta: INITIAL_SPAN_DEGREES,
      }}
      // Android cannot set the padding until the map exists.
      mapPadding={isMapReady ? {top: 0, right: 0, bottom: bottomInset, left: 0} : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        setIsMapReady(true);
        onReady();
      }}
      onMarkerPress={event => onMarkerPress?.(event.nativeEvent.id)}
      style={StyleSheet.absoluteFill}>
      {polylines}
      {markers.map(marker => (
        <GoogleMapMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
