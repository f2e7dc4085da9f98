import type {ReactElement} from 'react';
import {formatNumber} from '@/shared/lib/numbers';
import {AppText, type TextColor} from '@/shared/ui/AppText';
import {Touchable} from '@/shared/ui/Touchable';

interface HeadlineFigureProps {
  label: string;
  value: number;
  color: TextColor;
  onPress: () => void;
}

export function HeadlineFigure({label, value, color, onPress}: HeadlineFigureProps): ReactElement {
  return (
    <Touchable aria-label={`${label}, ${value}`} onPress={onPress}>
      <AppText variant="display" color={color} maxFontSizeMultiplier={1}>
        {formatNumber(value)}
      </AppText>
      <AppText variant="caption" color="headerTextSecondary" maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Touchable>
  );
}
