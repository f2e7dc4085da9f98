import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatNumber} from '@/shared/lib/numbers';
import type {Tone} from '@/shared/theme/palettes';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {ProgressBar} from '@/shared/ui/display/ProgressBar';
import {Touchable} from '@/shared/ui/Touchable';
import type {BookingLink} from '../model/rowLinks';
import {useOpenBookings} from '../model/useOpenBookings';

const MAX_BAR_COUNT = 7;

interface RankingCardProps {
  title: string;
  tone: Tone;
  bars: (BookingLink & {value: number})[];
  formatValue?: (value: number) => string;
}

/** A chart of horizontal bars for the first few of `bars`. */
export function RankingCard({
  title,
  tone,
  bars,
  formatValue = formatNumber,
}: RankingCardProps): ReactElement {
  const openBookings = useOpenBookings();
  const maxValue = Math.max(...bars.map(bar => bar.value));
  return (
    <Card style={styles.card}>
      <CardHeader title={title} />
      {bars.slice(0, MAX_BAR_COUNT).map((bar, index) => (
        <Touchable
          key={index}
          aria-label={`${bar.label} ${formatValue(bar.value)}`}
          onPress={() => openBookings(bar)}
          style={styles.bar}>
          <View style={styles.caption}>
            <AppText numberOfLines={1} style={styles.label}>
              {bar.label}
            </AppText>
            <AppText weight="bold">{formatValue(bar.value)}</AppText>
          </View>
          <ProgressBar value={bar.value} max={maxValue} label={bar.label} tone={tone} />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0},
  bar: {minHeight: 44, justifyContent: 'flex-end', gap: 5},
  caption: {flexDirection: 'row', gap: 12},
  label: {flex: 1},
});
