import {createThemedStyles} from '@/shared/theme/useTheme';

/** The box shared by text, search and select fields. */
export const useFieldStyles = createThemedStyles(colors => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: 16,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.cardBackground,
  },
  compact: {minHeight: 44, borderRadius: 14},
  focused: {borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.focusRing}`},
  invalid: {borderColor: colors.tones.danger.text},
  focusedInvalid: {boxShadow: `0 0 0 3px ${colors.tones.danger.fill}`},
}));
