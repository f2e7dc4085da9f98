import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {ListRow, type ListRowProps} from '../display/ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({value, onChange, ...rowProps}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 150})}],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 48,
    height: 28,
    padding: 2,
    borderRadius: 14,
    backgroundColor: colors.controlOutline,
  },
  activeTrack: {backgroundColor: colors.primary},
  thumb: {width: 24, height: 24, borderRadius: 12, backgroundColor: colors.switchThumb},
}));
