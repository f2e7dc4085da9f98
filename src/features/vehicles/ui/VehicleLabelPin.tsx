import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';

interface VehicleLabelPinProps {
  rego: string;
  isOnline: boolean;
  isSelected: boolean;
}

/** Filled while the vehicle is online, and outlined while it is offline. */
export function VehicleLabelPin({rego, isOnline, isSelected}: VehicleLabelPinProps): ReactElement {
  const styles = useStyles();
  const textColor = isOnline ? 'onPrimary' : 'textSecondary';
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.pin, !isOnline && styles.offline, isSelected && styles.selected]}>
        <AppText
          variant="footnote"
          weight="bold"
          color={isSelected ? 'onAccent' : textColor}
          allowFontScaling={false}>
          {rego}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {height: 44, justifyContent: 'center'},
  pin: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderWidth: 2,
    borderRadius: 14,
    borderColor: colors.cardBackground,
    backgroundColor: colors.primary,
  },
  offline: {borderColor: colors.controlOutline, backgroundColor: colors.cardBackground},
  selected: {borderColor: colors.onAccent, backgroundColor: colors.accent},
}));
