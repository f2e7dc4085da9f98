import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatNumber} from '@/shared/lib/numbers';
import {useColors} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/display/Card';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {Touchable} from '@/shared/ui/Touchable';
import type {BookingLink} from '../model/rowLinks';
import {useOpenBookings} from '../model/useOpenBookings';
import {Donut, type DonutProps, type DonutSlice} from './Donut';

interface DonutCardProps extends DonutProps {
  slices: (DonutSlice & BookingLink)[];
  formatValue?: (value: number) => string;
}

export function DonutCard({
  formatValue = formatNumber,
  ...donutProps
}: DonutCardProps): ReactElement {
  const colors = useColors();
  const openBookings = useOpenBookings();
  return (
    <Card style={styles.card}>
      <Donut {...donutProps} />
      <View style={styles.legend}>
        <DividedRows>
          {donutProps.slices.map(slice => (
            <Touchable key={slice.label} onPress={() => openBookings(slice)} style={styles.row}>
              <View style={[styles.dot, {backgroundColor: slice.color}]} />
              <AppText style={styles.label}>{slice.label}</AppText>
              <AppText weight="bold">{formatValue(slice.value)}</AppText>
              <ChevronRight size={16} color={colors.textSecondary} />
            </Touchable>
          ))}
        </DividedRows>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 18,
    paddingVertical: 12,
  },
  legend: {flexGrow: 1},
  row: {minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 6},
  dot: {width: 10, height: 10, borderRadius: 5},
  label: {flexGrow: 1},
});
