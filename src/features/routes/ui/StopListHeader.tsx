import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Route} from '@/shared/api/generated/api.schemas';
import {formatDuration} from '@/shared/lib/formatDuration';
import {joinParts} from '@/shared/lib/text';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {AppText} from '@/shared/ui/AppText';
import {Tag} from '@/shared/ui/display/Tag';
import {Notice} from '@/shared/ui/feedback/Notice';
import {RouteDriverSheet} from './RouteDriverSheet';

interface StopListHeaderProps {
  route: Route;
  isSaving: boolean;
}

export function StopListHeader({route, isSaving}: StopListHeaderProps): ReactElement {
  const {t} = useTranslation('routes');
  const driverSheet = useDisclosure();
  const schedule = joinParts(
    t(route.depotAddress ? 'editor.leavesDepot' : 'status.starts', {startTime: route.startTime}),
    t('editor.driving', {duration: formatDuration(route.drivingMinutes)}),
  );
  return (
    <View style={styles.header}>
      {route.driverId === null && (
        <Notice
          tone="warning"
          message={t('editor.needsDriver')}
          action={{label: t('editor.chooseDriver'), onPress: driverSheet.open}}
        />
      )}
      {route.isPathEstimated && <Notice tone="warning" message={t('editor.estimatedPath')} />}
      <View style={styles.summary}>
        <AppText variant="caption" color="textSecondary" style={styles.schedule}>
          {isSaving ? t('editor.saving') : schedule}
        </AppText>
        {route.avoidTolls && <Tag label={t('editor.noTolls')} />}
      </View>
      <RouteDriverSheet route={route} sheet={driverSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: 6, paddingHorizontal: 16, paddingTop: 2},
  summary: {minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: 8},
  schedule: {flex: 1},
});
