import {memo, useEffect, useState, type ReactElement} from 'react';
import {Marker} from 'react-native-maps';
import type {MapMarker} from '@/shared/services/MapView';
import {useActiveColorScheme} from '@/shared/theme/useTheme';
import {toLatLng} from './toLatLng';

const CENTRE_ANCHOR = {x: 0.5, y: 0.5};
/** Long enough for the content to lay out and draw its icon. */
const REDRAW_DURATION_MS = 500;

interface GoogleMapMarkerProps {
  marker: MapMarker;
}

/** Tracks view changes only briefly after the appearance changes, because tracking redraws on every frame. */
export const GoogleMapMarker = memo(function GoogleMapMarker({
  marker,
}: GoogleMapMarkerProps): ReactElement {
  const appearance = `${useActiveColorScheme()} ${marker.appearanceKey}`;
  const [drawnAppearance, setDrawnAppearance] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearance(appearance), REDRAW_DURATION_MS);
    return () => {
      clearTimeout(timer);
      setDrawnAppearance(null);
    };
  }, [appearance]);

  return (
    <Marker
      identifier={marker.id}
      coordinate={toLatLng(marker.position)}
      anchor={CENTRE_ANCHOR}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={drawnAppearance !== appearance}>
      {marker.content}
    </Marker>
  );
});
