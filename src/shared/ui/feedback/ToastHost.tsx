import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palettes} from '@/shared/theme/palettes';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import {hideToast, useToastStore} from './toastStore';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
/** Above the tab bar or a screen's footer. */
const BOTTOM_CLEARANCE = 88;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const {toast} = useToastStore();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const {message, isError, action} = toast;
  return (
    <View
      style={[
        styles.toast,
        {bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE},
        !action && styles.passThrough,
      ]}>
      {isError ? (
        <CircleAlert size={20} color={palettes.dark.tones.danger.text} />
      ) : (
        <CircleCheck size={20} color={colors.accent} />
      )}
      <AppText role="status" variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}>
          <AppText variant="label" weight="bold" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: 16,
    right: 16,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: 16,
    backgroundColor: colors.inverseSurface,
    boxShadow: colors.floatingShadow,
  },
  passThrough: {pointerEvents: 'none'},
  message: {flex: 1, paddingVertical: 12, color: colors.onInverseSurface},
  action: {minWidth: 44, minHeight: 44, alignItems: 'flex-end', justifyContent: 'center'},
}));
