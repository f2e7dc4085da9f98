import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DriverSummary} from '@/shared/api/generated/api.schemas';
import {openDialer} from '@/shared/lib/openDialer';
import {useToday} from '@/shared/lib/useToday';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/buttons/Button';
import {Avatar} from '@/shared/ui/display/Avatar';
import {Card} from '@/shared/ui/display/Card';
import {Columns} from '@/shared/ui/layout/Columns';
import {formatLastSeen} from '../model/formatLastSeen';
import {PresencePill} from './PresencePill';

export function DriverContactCard({driver}: {driver: DriverSummary}): ReactElement {
  const {t} = useTranslation('drivers');
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={driver.name} size={64} />
        <View style={styles.text}>
          <AppText role="heading" variant="screenTitle">
            {driver.name}
          </AppText>
          <View style={styles.presence}>
            <PresencePill driver={driver} />
            {!driver.online && (
              <AppText variant="caption" color="textSecondary">
                {formatLastSeen(driver.lastSeen, today)}
              </AppText>
            )}
          </View>
        </View>
      </View>
      <Columns>
        <Button
          isCompact
          icon={Phone}
          label={t('profile.call')}
          onPress={() => openDialer(driver.phone)}
        />
        {driver.active && (
          <Button
            isCompact
            variant="secondary"
            icon={MessageCircle}
            label={t('profile.message')}
            onPress={() =>
              navigation.navigate('Thread', {participantType: 'driver', participantId: driver.id})
            }
          />
        )}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 16},
  identity: {flexDirection: 'row', alignItems: 'center', gap: 14},
  text: {flex: 1, gap: 6},
  presence: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
});
