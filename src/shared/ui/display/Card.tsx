import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {Touchable, type TouchableProps} from '../Touchable';

interface CardProps extends Pick<
  TouchableProps,
  'style' | 'onPress' | 'onLongPress' | 'role' | 'aria-label' | 'aria-checked' | 'accessibilityHint'
> {
  /** `rows` is a section whose children are ListRows, which bring their own vertical padding. */
  variant?: 'section' | 'rows' | 'list';
  isSelected?: boolean;
  children: ReactNode;
}

export function Card({
  variant = 'section',
  isSelected,
  style,
  children,
  ...touchableProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], isSelected && styles.selected, style];
  if (!touchableProps.onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable {...touchableProps} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
    boxShadow: colors.cardShadow,
  },
  section: {gap: 12, padding: 16, borderRadius: 24},
  rows: {paddingHorizontal: 16, paddingVertical: 4, borderRadius: 24},
  list: {paddingHorizontal: 14, paddingVertical: 12, borderRadius: 16},
  selected: {borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}`},
}));
