import './map.css';
import * as leaflet from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type {MapViewProps} from '@/shared/services/MapView';
import {useActiveColorScheme} from '@/shared/theme/useTheme';
import {drawBaseMap} from './drawBaseMap';
import {LeafletMarker} from './LeafletMarker';
import {mapPalettes} from './mapPalettes';

const MAP_OPTIONS: leaflet.MapOptions = {
  zoom: 12,
  minZoom: 9,
  maxZoom: 17,
  zoomSnap: 0.25,
  zoomAnimation: false,
  zoomControl: false,
  attributionControl: false,
};
const MAX_FIT_ZOOM = 15;

/** Stands in for Google Maps by drawing the demo map. */
export function LeafletMapView({
  ref,
  mapType,
  initialCentre,
  markers,
  paths,
  bottomInset,
  onReady,
  onMarkerPress,
}: MapViewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<leaflet.Map | null>(null);
  const colorScheme = useActiveColorScheme();
  const palette = mapPalettes[mapType === 'satellite' ? mapType : colorScheme];
  const reportReady = useEffectEvent(onReady);

  useImperativeHandle(ref, () => ({
    zoomBy: levelCount => map?.setZoom(map.getZoom() + levelCount),
    fitTo(points, {top, right, bottom, left}) {
      map?.invalidateSize().fitBounds(leaflet.latLngBounds(points), {
        paddingTopLeft: [left, top],
        paddingBottomRight: [right, bottom + bottomInset],
        maxZoom: MAX_FIT_ZOOM,
        animate: false,
      });
    },
  }));

  useEffect(() => (map ? drawBaseMap(map, palette) : undefined), [map, palette]);

  useEffect(() => {
    const layer = leaflet.layerGroup(
      paths.map(({points, color}) =>
        leaflet.polyline(points, {color, weight: 4, interactive: false}),
      ),
    );
    map?.addLayer(layer);
    return () => void layer.remove();
  }, [map, paths]);

  // Declared last, so that the layers above are removed before the map is.
  useEffect(() => {
    if (!container.current) {
      return;
    }
    const createdMap = leaflet.map(container.current, {...MAP_OPTIONS, center: initialCentre});
    const resizeObserver = new ResizeObserver(() => createdMap.invalidateSize());
    resizeObserver.observe(container.current);
    setMap(createdMap);
    reportReady();
    return () => {
      resizeObserver.disconnect();
      createdMap.remove();
    };
  }, [initialCentre]);

  return (
    <div ref={container} style={{position: 'absolute', inset: 0, zIndex: 0}}>
      {map &&
        markers.map(marker => (
          <LeafletMarker key={marker.id} map={map} marker={marker} onPress={onMarkerPress} />
        ))}
    </div>
  );
}
