import * as leaflet from 'leaflet';
import {memo, useEffect, useState, type ReactElement} from 'react';
import {createPortal} from 'react-dom';
import type {MapMarker} from '@/shared/services/MapView';

const Z_INDEX_SCALE = 1000;

interface LeafletMarkerProps {
  map: leaflet.Map;
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

export const LeafletMarker = memo(function LeafletMarker({
  map,
  marker,
  onPress,
}: LeafletMarkerProps): ReactElement {
  const {id, position, accessibilityLabel, content, zIndex = 0} = marker;
  const [element] = useState(() => document.createElement('div'));
  const [layer] = useState(() =>
    leaflet.marker(position, {
      keyboard: false,
      icon: leaflet.divIcon({html: element, className: '', iconSize: [0, 0]}),
    }),
  );

  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [layer, map]);

  useEffect(() => {
    layer.setLatLng(position).setZIndexOffset(zIndex * Z_INDEX_SCALE);
  }, [layer, position, zIndex]);

  return createPortal(
    <div
      role="button"
      aria-label={accessibilityLabel}
      onClick={() => onPress?.(id)}
      style={{
        position: 'absolute',
        display: 'flex',
        width: 'max-content',
        transform: 'translate(-50%, -50%)',
      }}>
      {content}
    </div>,
    element,
  );
});
