import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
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
  const {t} = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const weekDates = getWeekDates(date);
  const swipeGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onDeactivate: event => onChange(addDays(date, event.translationX < 0 ? 7 : -7)),
  });

  return (
    <>
      <GestureDetector gesture={swipeGesture}>
        <View role="radiogroup" style={styles.strip}>
          {weekDates.map(day => {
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
      {!weekDates.includes(today) && (
        <Touchable onPress={() => onChange(today)} style={styles.todayButton}>
          <AppText variant="label" weight="bold" color="accent">
            {t('actions.backToToday')}
          </AppText>
        </Touchable>
      )}
    </>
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
  todayButton: {
    minHeight: 44,
    alignSelf: 'center',
    justifyContent: 'center',
    marginTop: -12,
    paddingHorizontal: 16,
  },
  today: {backgroundColor: colors.headerSurface},
  selected: {backgroundColor: colors.accent},
}));
