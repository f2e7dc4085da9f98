import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDate} from '@/shared/lib/formatDate';
import {openTab} from '@/shared/navigation/openTab';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {Touchable} from '@/shared/ui/Touchable';

export const DAY_CELL_HEIGHT = 58;
const BUSIEST_DAY_OPACITY = 0.3;

interface DayCellProps {
  date: string;
  bookingCount: number;
  /** The count of the month's busiest day, which gets the strongest tint. */
  maxBookingCount: number;
  isToday: boolean;
}

export function DayCell({
  date,
  bookingCount,
  maxBookingCount,
  isToday,
}: DayCellProps): ReactElement {
  const {t} = useTranslation(['calendar', 'bookingTerms']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const opacity = isToday
    ? 1
    : BUSIEST_DAY_OPACITY * (bookingCount / Math.max(maxBookingCount, 1)) ** 2;
  const color = isToday ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable
      aria-label={t('day', {
        date: formatDate(date, 'long'),
        bookings: t('bookingTerms:bookingCount', {count: bookingCount}),
      })}
      onPress={() => openTab(navigation, 'Bookings', {date})}
      style={styles.cell}>
      <View style={[StyleSheet.absoluteFill, styles.tint, isToday && styles.today, {opacity}]} />
      <AppText variant="rowTitle" weight="bold" color={color}>
        {formatDate(date, 'day')}
      </AppText>
      <AppText variant="footnote" color={color} maxFontSizeMultiplier={1.15}>
        {bookingCount || '–'}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {minHeight: DAY_CELL_HEIGHT, alignItems: 'center', justifyContent: 'center'},
  tint: {borderRadius: 12, backgroundColor: colors.heatmap},
  today: {backgroundColor: colors.primary},
}));
