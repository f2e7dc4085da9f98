import {Roboto_400Regular} from '@expo-google-fonts/roboto/400Regular';
import {Roboto_500Medium} from '@expo-google-fonts/roboto/500Medium';
import {Roboto_700Bold} from '@expo-google-fonts/roboto/700Bold';
import {Roboto_900Black} from '@expo-google-fonts/roboto/900Black';
import {StyleSheet} from 'react-native';

export const fontFiles = {Roboto_400Regular, Roboto_500Medium, Roboto_700Bold, Roboto_900Black};

/** Android selects a bundled font by family name, not by `fontWeight`. */
export const fontWeights = StyleSheet.create({
  regular: {fontFamily: 'Roboto_400Regular'},
  medium: {fontFamily: 'Roboto_500Medium'},
  bold: {fontFamily: 'Roboto_700Bold'},
  black: {fontFamily: 'Roboto_900Black'},
});

export const textVariants = StyleSheet.create({
  display: {...fontWeights.black, fontSize: 40, lineHeight: 44},
  metric: {...fontWeights.black, fontSize: 24, lineHeight: 28},
  screenTitle: {...fontWeights.bold, fontSize: 20, lineHeight: 24},
  cardTitle: {...fontWeights.bold, fontSize: 17, lineHeight: 22},
  rowTitle: {...fontWeights.medium, fontSize: 16, lineHeight: 20},
  input: {...fontWeights.regular, fontSize: 16},
  body: {...fontWeights.regular, fontSize: 15, lineHeight: 20},
  label: {...fontWeights.medium, fontSize: 14, lineHeight: 18},
  caption: {...fontWeights.regular, fontSize: 13, lineHeight: 18},
  footnote: {...fontWeights.regular, fontSize: 12, lineHeight: 16},
  overline: {
    ...fontWeights.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});

export const MAX_FONT_SCALE = 1.6;
