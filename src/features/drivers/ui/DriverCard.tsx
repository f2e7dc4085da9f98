import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DriverSummary} from '@/shared/api/generated/api.schemas';
import {joinParts} from '@/shared/lib/text';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {Avatar} from '@/shared/ui/display/Avatar';
import {Card} from '@/shared/ui/display/Card';
import {ListRow} from '@/shared/ui/display/ListRow';
import {formatLastSeen} from '../model/formatLastSeen';
import {PresencePill} from './PresencePill';

export function DriverCard({driver, today}: {driver: DriverSummary; today: string}): ReactElement {
  const {t} = useTranslation('drivers');
  const navigation = useAppNavigation();
  return (
    <Card
      variant="list"
      onPress={() => navigation.navigate('DriverProfile', {driverId: driver.id})}
      style={styles.card}>
      <ListRow
        leading={<Avatar name={driver.name} isOnline={driver.online} />}
        title={driver.name}
        subtitle={joinParts(
          driver.vehicle?.rego ?? t('noVehicle'),
          driver.online
            ? t(`employmentTypes.${driver.employmentType}`)
            : formatLastSeen(driver.lastSeen, today),
        )}
        trailing={<PresencePill driver={driver} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 2},
});
