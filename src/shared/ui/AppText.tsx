import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {Tone} from '../theme/palettes';
import {fontWeights, MAX_FONT_SCALE, textVariants} from '../theme/typography';
import {useColors} from '../theme/useTheme';

export type TextColor =
  | 'textPrimary'
  | 'textSecondary'
  | 'primary'
  | 'onPrimary'
  | 'accent'
  | 'onAccent'
  | 'headerText'
  | 'headerTextSecondary';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textVariants;
  weight?: keyof typeof fontWeights;
  color?: TextColor;
  /** Takes precedence over `color`. */
  tone?: Tone;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'textPrimary',
  tone,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        textVariants[variant],
        weight && fontWeights[weight],
        {color: tone ? colors.tones[tone].text : colors[color]},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {fontVariant: ['tabular-nums']},
});
