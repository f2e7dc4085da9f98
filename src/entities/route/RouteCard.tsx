import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RouteSummary} from '@/shared/api/generated/api.schemas';
import {formatCompactMoney} from '@/shared/lib/money';
import {formatDistance} from '@/shared/lib/numbers';
import {joinParts} from '@/shared/lib/text';
import {AppText} from '@/shared/ui/AppText';
import {Avatar} from '@/shared/ui/display/Avatar';
import {Card} from '@/shared/ui/display/Card';
import {IconTile} from '@/shared/ui/display/IconTile';
import {Metric} from '@/shared/ui/display/Metric';
import {Pill} from '@/shared/ui/display/Pill';
import {ProgressBar} from '@/shared/ui/display/ProgressBar';
import {getRouteStatus} from './getRouteStatus';

interface RouteCardProps {
  route: RouteSummary;
  isDriverOnline?: boolean;
  onPress: () => void;
}

export function RouteCard({route, isDriverOnline, onPress}: RouteCardProps): ReactElement {
  const {t} = useTranslation('routes');
  const {driver, jockey, vehicle, stopCount, finishedStopCount} = route;
  return (
    <Card variant="list" onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        {driver ? (
          <Avatar name={driver.name} isOnline={isDriverOnline} />
        ) : (
          <IconTile icon={UserRoundX} tone="warning" />
        )}
        <View style={styles.crew}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {driver?.name ?? t('noDriver')}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {joinParts(
              vehicle?.rego,
              jockey ? t('jockeyName', {name: jockey.name}) : t('noJockey'),
            )}
          </AppText>
        </View>
        <Pill {...getRouteStatus(route, Date.now())} />
      </View>
      <ProgressBar value={finishedStopCount} max={stopCount} label={t('card.progress')} />
      <View style={styles.metrics}>
        <Metric
          value={t('card.stopsDoneValue', {finishedStopCount, stopCount})}
          label={t('card.stopsDone')}
        />
        <Metric value={formatDistance(route.distanceKm)} label={t('card.distance')} />
        <View style={styles.total}>
          <Metric value={formatCompactMoney(route.totalAmount)} label={t('card.total')} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12, paddingVertical: 14},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  crew: {flex: 1},
  metrics: {flexDirection: 'row', gap: 8},
  total: {flex: 1.25, flexDirection: 'row'},
});
