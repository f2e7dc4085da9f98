import {clamp} from 'es-toolkit';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Tone} from '@/shared/theme/palettes';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';

interface ProgressBarProps {
  value: number;
  max: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({value, max, label, tone = 'primary'}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const {chart} = useColors().tones[tone];
  const percentage = max > 0 ? Math.round(clamp(value / max, 0, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percentage}%`, backgroundColor: chart}]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {height: 6, overflow: 'hidden', borderRadius: 3, backgroundColor: colors.surfaceVariant},
  fill: {height: 6, borderRadius: 3},
}));
