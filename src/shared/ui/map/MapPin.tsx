import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Tone} from '@/shared/theme/palettes';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';

interface MapPinProps {
  /** A stop number. */
  label?: string;
  icon?: LucideIcon;
  tone?: Tone;
  isSelected?: boolean;
}

/** A round pin, for a marker's `content` or the matching row of a list. */
export function MapPin({
  label,
  icon: Icon,
  tone = 'primary',
  isSelected,
}: MapPinProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      style={[
        styles.pin,
        isSelected && styles.selected,
        {backgroundColor: colors.tones[tone].text},
      ]}>
      {Icon ? (
        <Icon size={isSelected ? 20 : 15} color={colors.onPrimary} />
      ) : (
        <AppText
          variant={isSelected ? 'rowTitle' : 'caption'}
          weight="bold"
          color="onPrimary"
          allowFontScaling={false}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pin: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 20,
    borderColor: colors.cardBackground,
  },
  selected: {width: 40, height: 40, borderWidth: 3},
}));
