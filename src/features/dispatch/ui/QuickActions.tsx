import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DispatchSummary} from '@/shared/api/generated/api.schemas';
import {openTab} from '@/shared/navigation/openTab';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {Button} from '@/shared/ui/buttons/Button';

export function QuickActions({summary}: {summary: DispatchSummary}): ReactElement {
  const {t} = useTranslation('dispatch');
  const navigation = useAppNavigation();

  function openPendingBookings(): void {
    openTab(navigation, 'Bookings', {
      date: summary.date,
      status: 'pending',
      isSelecting: summary.statusCounts.pending > 0,
    });
  }

  return (
    <View style={styles.actions}>
      <Button
        isCompact
        icon={Plus}
        label={t('newBooking')}
        onPress={() => navigation.navigate('NewBooking')}
        style={styles.action}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('assignDrivers')}
        onPress={openPendingBookings}
        style={styles.action}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('reports')}
        onPress={() => navigation.navigate('Reports')}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  action: {flexGrow: 1},
});
