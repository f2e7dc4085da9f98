import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {useBottomInset} from '../layout/useBottomInset';
import {Touchable} from '../Touchable';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

interface FloatingButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function FloatingButton({icon: Icon, label, onPress}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const bottom = useBottomInset() + 16;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, {bottom}]}>
      <Icon size={26} color={colors.onAccent} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: 16,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.accent,
    boxShadow: colors.floatingShadow,
  },
}));
