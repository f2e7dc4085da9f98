import {createContext, useContext} from 'react';
import {
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import {palettes, type ColorScheme, type Palette} from './palettes';
import {useThemeStore} from './themeStore';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Resolves the user's preference against the system setting, for the provider of ColorSchemeContext. */
export function usePreferredColorScheme(): ColorScheme {
  const preference = useThemeStore(state => state.preference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return preference === 'system' ? systemScheme : preference;
}

export function useActiveColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Palette {
  return palettes[useActiveColorScheme()];
}

/** Builds a light and a dark style sheet once, and returns a hook that selects between them. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Palette) => Styles): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useActiveColorScheme()];
  };
}
