import {noop} from 'es-toolkit';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {Polyline, PROVIDER_GOOGLE, type Region} from 'react-native-maps';
import type {MapViewProps} from '@/shared/services/MapView';
import {useActiveColorScheme} from '@/shared/theme/useTheme';
import {getFitCorners} from './getFitCorners';
import {GoogleMapMarker} from './GoogleMapMarker';
import {toLatLng} from './toLatLng';

const INITIAL_SPAN = {latitudeDelta: 0.2, longitudeDelta: 0.2};
const CAMERA_ANIMATION = {duration: 250};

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
  const [region, setRegion] = useState<Region>({...toLatLng(initialCentre), ...INITIAL_SPAN});
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const reportReady = useEffectEvent(onReady);

  // Android throws if the camera is fitted before the map has a size.
  useEffect(() => {
    if (isMapReady && hasSize) {
      reportReady();
    }
  }, [isMapReady, hasSize]);

  useImperativeHandle(ref, () => ({
    zoomBy(levelCount) {
      map.current
        ?.getCamera()
        .then(({zoom = 0}) =>
          map.current?.animateCamera({zoom: zoom + levelCount}, CAMERA_ANIMATION),
        )
        // getCamera rejects if the screen closes first.
        .catch(noop);
    },
    fitTo: (points, edgePadding) =>
      map.current?.fitToCoordinates(getFitCorners(points), {edgePadding, animated: false}),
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
      // Android reads userInterfaceStyle only on creation, so a new scheme gets a new map at the same region.
      key={colorScheme}
      ref={map}
      provider={PROVIDER_GOOGLE}
      mapType={mapType === 'road' ? 'standard' : 'hybrid'}
      userInterfaceStyle={colorScheme}
      initialRegion={region}
      mapPadding={{top: 0, right: 0, bottom: bottomInset, left: 0}}
      // bottomInset already includes the safe area.
      paddingAdjustmentBehavior="never"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}
      onLayout={event => setHasSize(event.nativeEvent.layout.height > 0)}
      onRegionChangeComplete={setRegion}
      onMarkerPress={event => onMarkerPress?.(event.nativeEvent.id)}
      style={StyleSheet.absoluteFill}>
      {polylines}
      {markers.map(marker => (
        <GoogleMapMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
