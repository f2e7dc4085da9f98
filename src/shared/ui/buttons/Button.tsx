import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useColors} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger' | 'dangerSecondary';
  icon?: LucideIcon;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const {fill, text} = {
    primary: {fill: colors.primary, text: colors.onPrimary},
    secondary: colors.tones.primary,
    danger: {fill: colors.tones.danger.text, text: colors.onPrimary},
    dangerSecondary: colors.tones.danger,
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, {backgroundColor: fill}, style]}>
      {isLoading && <ActivityIndicator size="small" color={text} />}
      {Icon && !isLoading && <Icon size={isCompact ? 18 : 20} color={text} />}
      <AppText
        variant={isCompact ? 'label' : 'rowTitle'}
        weight="bold"
        style={[styles.label, {color: text}]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: 16,
  },
  compact: {minHeight: 44, gap: 6, paddingHorizontal: 12, borderRadius: 12},
  label: {flexShrink: 1, textAlign: 'center'},
});
