import Layers from 'lucide-react-native/icons/layers';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MapType} from '@/shared/services/MapView';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {IconButton} from '../buttons/IconButton';

interface MapControlsProps {
  mapType: MapType;
  onMapTypeChange: (mapType: MapType) => void;
  onZoom: (levelCount: number) => void;
}

export function MapControls({mapType, onMapTypeChange, onZoom}: MapControlsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isSatellite = mapType === 'satellite';
  return (
    <View style={styles.controls}>
      <View style={styles.group}>
        <IconButton
          variant={isSatellite ? 'tonal' : 'plain'}
          icon={Layers}
          label={t(isSatellite ? 'map.showRoad' : 'map.showSatellite')}
          onPress={() => onMapTypeChange(isSatellite ? 'road' : 'satellite')}
        />
      </View>
      <View style={styles.group}>
        <IconButton variant="plain" icon={Plus} label={t('map.zoomIn')} onPress={() => onZoom(1)} />
        <IconButton
          variant="plain"
          icon={Minus}
          label={t('map.zoomOut')}
          onPress={() => onZoom(-1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: {position: 'absolute', top: 12, right: 12, gap: 8},
  group: {
    borderRadius: 16,
    backgroundColor: colors.cardBackground,
    boxShadow: colors.floatingShadow,
  },
}));
