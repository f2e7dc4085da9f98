import {sumBy} from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DayCounts} from '@/shared/api/generated/api.schemas';
import {formatDate} from '@/shared/lib/formatDate';
import {AppText} from '@/shared/ui/AppText';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {addMonths} from '../model/monthGrid';

interface MonthHeaderProps {
  month: string;
  days: DayCounts[] | undefined;
  onChange: (month: string) => void;
}

export function MonthHeader({month, days, onChange}: MonthHeaderProps): ReactElement {
  const {t} = useTranslation(['calendar', 'bookingTerms']);
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <AppText role="heading" variant="screenTitle">
          {formatDate(`${month}-01`, 'monthYear')}
        </AppText>
        {days && (
          <AppText variant="caption" color="textSecondary">
            {t('bookingTerms:bookingCount', {count: sumBy(days, day => day.bookingCount)})}
          </AppText>
        )}
      </View>
      <IconButton
        variant="tonal"
        icon={ChevronLeft}
        label={t('previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <IconButton
        variant="tonal"
        icon={ChevronRight}
        label={t('nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', gap: 4},
  title: {flex: 1},
});
