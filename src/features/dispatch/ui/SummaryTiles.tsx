import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DispatchSummary} from '@/shared/api/generated/api.schemas';
import {formatWholeDollars} from '@/shared/lib/money';
import {formatNumber} from '@/shared/lib/numbers';
import {openTab} from '@/shared/navigation/openTab';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {SummaryTile} from './SummaryTile';

export function SummaryTiles({summary}: {summary: DispatchSummary}): ReactElement {
  const {t} = useTranslation('dispatch');
  const navigation = useAppNavigation();
  return (
    <View style={styles.tiles}>
      <SummaryTile
        label={t('driversOnline')}
        value={formatNumber(summary.onlineDriverCount)}
        caption={t('driverTotal', {driverCount: summary.driverCount})}
        onPress={() =>
          navigation.navigate('Drivers', summary.onlineDriverCount > 0 ? {presence: 'online'} : {})
        }
      />
      <SummaryTile
        label={t('vehiclesActive')}
        value={formatNumber(summary.activeVehicleCount)}
        caption={t('offlineVehicles', {vehicleCount: summary.offlineVehicleCount})}
        onPress={() => openTab(navigation, 'Vehicles')}
      />
      {summary.earnings !== undefined && (
        <SummaryTile
          label={t('earnings')}
          value={formatWholeDollars(summary.earnings)}
          caption={t('earningsPeriod')}
          onPress={() => openTab(navigation, 'Bookings', {date: summary.date, status: 'delivered'})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
