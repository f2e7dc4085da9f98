import type {ReactElement} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {addDays, getWeekDates} from '@/shared/lib/businessTime';
import {formatDate} from '@/shared/lib/formatDate';
import {useToday} from '@/shared/lib/useToday';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

const SWIPE_DISTANCE = 32;

interface WeekStripProps {
  date: string;
  onChange: (date: string) => void;
}

/** The week around `date`, for a header. A swipe moves to the next or previous week. */
export function WeekStrip({date, onChange}: WeekStripProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const swipeGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onDeactivate: event => onChange(addDays(date, event.translationX < 0 ? 7 : -7)),
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View role="radiogroup" style={styles.strip}>
        {getWeekDates(date).map(day => {
          const isSelected = day === date;
          return (
            <Touchable
              key={day}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatDate(day, 'long')}
              onPress={() => onChange(day)}
              style={[styles.day, day === today && styles.today, isSelected && styles.selected]}>
              <AppText
                variant="footnote"
                color={isSelected ? 'onAccent' : 'headerTextSecondary'}
                maxFontSizeMultiplier={1.3}>
                {formatDate(day, 'weekday')}
              </AppText>
              <AppText variant="cardTitle" color={isSelected ? 'onAccent' : 'headerText'}>
                {formatDate(day, 'day')}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {flexDirection: 'row', gap: 4, paddingHorizontal: 12, paddingBottom: 12},
  day: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 14,
  },
  today: {backgroundColor: colors.headerSurface},
  selected: {backgroundColor: colors.accent},
}));
