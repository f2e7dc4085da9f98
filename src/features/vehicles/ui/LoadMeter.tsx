import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatNumber} from '@/shared/lib/numbers';
import {DetailRow} from '@/shared/ui/display/DetailRow';
import {ProgressBar} from '@/shared/ui/display/ProgressBar';

interface LoadMeterProps {
  label: string;
  /** Undefined until the load is known. */
  value: number | undefined;
  limit: number;
  formatLimit: (limit: number) => string;
}

export function LoadMeter({label, value, limit, formatLimit}: LoadMeterProps): ReactElement {
  const {t} = useTranslation('vehicles');
  const isOverLimit = value !== undefined && value > limit;
  const valueText = value === undefined ? '–' : formatNumber(value, value < 100 ? 2 : 0);
  return (
    <View style={styles.meter}>
      <DetailRow
        label={isOverLimit ? t('load.overLimit', {label}) : label}
        value={t('load.usage', {value: valueText, limit: formatLimit(limit)})}
      />
      <ProgressBar
        label={label}
        value={value ?? 0}
        max={limit}
        tone={isOverLimit ? 'danger' : 'primary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({meter: {gap: 4}});
