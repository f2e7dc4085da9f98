import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatNumber} from '@/shared/lib/numbers';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

interface ChipProps {
  label: string;
  count?: number;
  isSelected?: boolean;
  /** `radio` for one of several, `checkbox` for any of several, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function Chip({
  label,
  count,
  isSelected = false,
  role = 'radio',
  trailingIcon: Icon,
  accessibilityLabel,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const detailColor = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={accessibilityLabel ?? (count === undefined ? label : `${label} ${count}`)}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText
          variant="label"
          color={isSelected ? 'onPrimary' : 'textPrimary'}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="label" color={detailColor}>
            {formatNumber(count)}
          </AppText>
        )}
        {Icon && <Icon size={16} color={colors[detailColor]} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {maxWidth: 250, paddingVertical: 4},
  chip: {
    minWidth: 44,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: 999,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.cardBackground,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
