import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';
import {CountBadge} from '../display/CountBadge';
import {Touchable} from '../Touchable';

interface BottomBarItemProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  role?: 'tab' | 'button';
  isSelected?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
  onPress: () => void;
}

export function BottomBarItem({
  icon: Icon,
  label,
  accessibilityLabel = label,
  role = 'button',
  isSelected,
  isDisabled,
  badgeCount = 0,
  onPress,
}: BottomBarItemProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = role === 'tab' && !isSelected ? 'textSecondary' : 'primary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.item}>
      <View style={[styles.icon, isSelected && styles.selected]}>
        <Icon size={22} color={colors[color]} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <CountBadge count={badgeCount} />
          </View>
        )}
      </View>
      <AppText
        variant="footnote"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: {flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: 8},
  icon: {width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15},
  selected: {backgroundColor: colors.primaryContainer},
  badge: {position: 'absolute', top: -4, left: 32},
}));
