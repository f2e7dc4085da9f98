import {DefaultTheme, type Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useActiveColorScheme, useColors} from '@/shared/theme/useTheme';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  const isDark = useActiveColorScheme() === 'dark';
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.screenBackground,
        card: colors.screenBackground,
        text: colors.textPrimary,
        border: colors.outline,
        notification: colors.badge,
      },
    }),
    [colors, isDark],
  );
}
