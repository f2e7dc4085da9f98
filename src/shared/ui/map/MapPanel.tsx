import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import type {MapCamera, MapMarker, MapPath, MapType} from '@/shared/services/MapView';
import {useServices} from '@/shared/services/useServices';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {MapControls} from './MapControls';

const SYDNEY = {lat: -33.88, lng: 151.19};
/** Wider on the right, where the controls are. */
const FIT_PADDING = {top: 36, right: 80, bottom: 36, left: 36};
const NO_PATHS: MapPath[] = [];

interface MapPanelProps {
  markers: MapMarker[];
  paths?: MapPath[];
  /** The camera fits the markers and paths when they first appear, and when this key changes. */
  fitKey?: string;
  /** Height covered by a sheet. */
  bottomInset?: number;
  onMarkerPress?: (markerId: string) => void;
  style?: StyleProp<ViewStyle>;
  /** Floats at the top left. */
  children?: ReactNode;
}

/** A map with zoom and road or satellite controls. */
export function MapPanel({
  markers,
  paths = NO_PATHS,
  fitKey,
  bottomInset = 0,
  onMarkerPress,
  style,
  children,
}: MapPanelProps): ReactElement {
  const styles = useStyles();
  const {MapView} = useServices();
  const camera = useRef<MapCamera>(null);
  const [isReady, setIsReady] = useState(false);
  const [mapType, setMapType] = useState<MapType>('road');
  const hasContent = markers.length > 0 || paths.length > 0;

  const fitContent = useEffectEvent(() => {
    const points = [
      ...markers.map(marker => marker.position),
      ...paths.flatMap(path => path.points),
    ];
    camera.current?.fitTo(points, FIT_PADDING);
  });

  useEffect(() => {
    if (isReady && hasContent) {
      fitContent();
    }
  }, [isReady, hasContent, fitKey]);

  return (
    <View style={[styles.panel, style]}>
      <MapView
        ref={camera}
        mapType={mapType}
        initialCentre={SYDNEY}
        markers={markers}
        paths={paths}
        bottomInset={bottomInset}
        onReady={() => setIsReady(true)}
        onMarkerPress={onMarkerPress}
      />
      <View style={styles.overlay}>{children}</View>
      <MapControls
        mapType={mapType}
        onMapTypeChange={setMapType}
        onZoom={levelCount => camera.current?.zoomBy(levelCount)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {overflow: 'hidden', backgroundColor: colors.surfaceVariant},
  overlay: {position: 'absolute', top: 12, left: 12},
}));
