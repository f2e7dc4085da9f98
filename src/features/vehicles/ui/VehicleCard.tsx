import Truck from 'lucide-react-native/icons/truck';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Vehicle} from '@/shared/api/generated/api.schemas';
import {joinParts} from '@/shared/lib/text';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/display/Card';
import {IconTile} from '@/shared/ui/display/IconTile';
import {Pill} from '@/shared/ui/display/Pill';
import {describeMovement, LOW_BATTERY_PERCENT} from '../model/formatVehicle';
import {applyPing, useVehiclePing} from '../model/liveVehicleStore';

export const VehicleCard = memo(function VehicleCard({vehicle}: {vehicle: Vehicle}): ReactElement {
  const {t} = useTranslation(['vehicles', 'common']);
  const navigation = useAppNavigation();
  const liveVehicle = applyPing(vehicle, useVehiclePing(vehicle.id));
  const {id, rego, driver, online, batteryPct} = liveVehicle;
  const isBatteryLow = online && batteryPct !== null && batteryPct <= LOW_BATTERY_PERCENT;

  return (
    <Card
      variant="list"
      onPress={() => navigation.navigate('VehicleDetail', {vehicleId: id})}
      style={styles.card}>
      <IconTile icon={Truck} tone={online ? 'primary' : 'neutral'} />
      <View style={styles.text}>
        <AppText variant="rowTitle" weight="bold">
          {rego}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {joinParts(driver?.name ?? t('noDriver'), describeMovement(liveVehicle))}
        </AppText>
        {isBatteryLow && (
          <AppText variant="caption" weight="medium" tone="danger">
            {t('lowBattery', {batteryPct})}
          </AppText>
        )}
      </View>
      <Pill
        label={t(online ? 'common:online' : 'common:offline')}
        tone={online ? 'success' : 'neutral'}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1, gap: 2},
});
