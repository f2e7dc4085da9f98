import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {STATUS_TONES} from '@/entities/booking/bookingStatus';
import {BookingStatus, type DispatchSummary} from '@/shared/api/generated/api.schemas';
import {formatNumber} from '@/shared/lib/numbers';
import {openTab} from '@/shared/navigation/openTab';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {useColors} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {Touchable} from '@/shared/ui/Touchable';

export function StatusOverviewCard({summary}: {summary: DispatchSummary}): ReactElement {
  const {t} = useTranslation(['dispatch', 'bookingTerms']);
  const {tones} = useColors();
  const navigation = useAppNavigation();
  return (
    <Card>
      <CardHeader title={t('statusOverview')} />
      <View style={styles.grid}>
        {Object.values(BookingStatus).map(status => (
          <Touchable
            key={status}
            onPress={() => openTab(navigation, 'Bookings', {date: summary.date, status})}
            style={[styles.cell, {backgroundColor: tones[STATUS_TONES[status]].fill}]}>
            <AppText variant="screenTitle" tone={STATUS_TONES[status]}>
              {formatNumber(summary.statusCounts[status])}
            </AppText>
            <AppText
              variant="caption"
              weight="medium"
              tone={STATUS_TONES[status]}
              maxFontSizeMultiplier={1.1}>
              {t(`bookingTerms:status.${status}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  cell: {flexGrow: 1, flexBasis: '30%', paddingLeft: 12, paddingVertical: 10, borderRadius: 14},
});
