import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Gauge from 'lucide-react-native/icons/gauge';
import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Vehicle} from '@/shared/api/generated/api.schemas';
import {formatNumber} from '@/shared/lib/numbers';
import {formatSpeed, LOW_BATTERY_PERCENT} from '../model/formatVehicle';
import {ReadingTile} from './ReadingTile';

export function VehicleReadings({vehicle}: {vehicle: Vehicle}): ReactElement {
  const {t} = useTranslation('vehicles');
  const {online, speedKmh, batteryPct, rating} = vehicle;
  const isBatteryLow = batteryPct !== null && batteryPct <= LOW_BATTERY_PERCENT;
  return (
    <View style={styles.row}>
      <ReadingTile
        icon={Gauge}
        label={t('speed')}
        value={online && speedKmh !== null ? formatSpeed(speedKmh) : null}
      />
      <ReadingTile
        icon={isBatteryLow ? BatteryLow : BatteryMedium}
        label={t('battery')}
        value={batteryPct === null ? null : `${batteryPct}%`}
        tone={isBatteryLow ? 'danger' : undefined}
      />
      <ReadingTile
        icon={Star}
        label={t('rating')}
        value={rating === null ? null : formatNumber(rating, 1, 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8}});
