import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {Touchable} from '../Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'header' | 'tonal' | 'plain';
  /** Marks the button with a dot, as for active filters. */
  hasIndicator?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'header',
  hasIndicator,
  isLoading,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = {header: colors.headerText, tonal: colors.primary, plain: colors.textSecondary}[
    variant
  ];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.surface, variant === 'tonal' && styles.tonal]}>
        {isLoading ? (
          <ActivityIndicator size="small" color={color} />
        ) : (
          <Icon size={variant === 'header' ? 23 : 20} color={color} />
        )}
        {hasIndicator && <View style={styles.indicator} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {width: 44, height: 44, padding: 2},
  surface: {flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 14},
  tonal: {backgroundColor: colors.primaryContainer},
  indicator: {
    position: 'absolute',
    top: 3,
    right: 2,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.accent,
  },
}));
