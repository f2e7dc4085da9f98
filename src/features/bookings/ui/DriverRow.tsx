import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDriverList} from '@/entities/driver/useDriverList';
import type {BookingDriver, BookingVehicle} from '@/shared/api/generated/api.schemas';
import {joinParts} from '@/shared/lib/text';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {Avatar} from '@/shared/ui/display/Avatar';
import {ListRow} from '@/shared/ui/display/ListRow';
import {CallButton} from './CallButton';

interface DriverRowProps {
  driver: BookingDriver;
  vehicle: BookingVehicle | null;
}

export function DriverRow({driver, vehicle}: DriverRowProps): ReactElement {
  const {t} = useTranslation(['bookings', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useDriverList().data?.find(({id}) => id === driver.id)?.online;

  return (
    <ListRow
      leading={<Avatar name={driver.name} isOnline={isOnline} size={40} />}
      title={driver.name}
      subtitle={joinParts(
        vehicle?.rego ?? t('assign.noVehicle'),
        isOnline !== undefined && t(isOnline ? 'common:online' : 'common:offline'),
        !driver.active && t('detail.removedDriver'),
      )}
      trailing={
        driver.active && (
          <View style={styles.buttons}>
            <CallButton name={driver.name} phone={driver.phone} />
            <IconButton
              variant="tonal"
              icon={MessageCircle}
              label={t('detail.message', {name: driver.name})}
              onPress={() =>
                navigation.navigate('Thread', {participantType: 'driver', participantId: driver.id})
              }
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: 4},
});
