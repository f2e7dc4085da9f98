import {createThemedStyles} from '@/shared/theme/useTheme';

/** For the `backgroundStyle` and `handleIndicatorStyle` of modal and persistent sheets. */
export const useSheetStyles = createThemedStyles(colors => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.cardBackground,
    boxShadow: colors.floatingShadow,
  },
  handleIndicator: {width: 44, height: 5, backgroundColor: colors.fieldOutline},
}));
