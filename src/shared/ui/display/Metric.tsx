import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '@/shared/theme/palettes';
import {AppText} from '../AppText';

interface MetricProps {
  value: string;
  label: string;
  tone?: Tone;
}

/** A figure above its label. Metrics in a row share its width. */
export function Metric({value, label, tone}: MetricProps): ReactElement {
  return (
    <View accessible style={styles.metric}>
      <AppText variant="cardTitle" tone={tone}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  metric: {flex: 1},
});
