import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useVehicleList} from '@/entities/vehicle/useVehicleList';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {Skeleton} from '@/shared/ui/feedback/Skeleton';
import {SkeletonBlock} from '@/shared/ui/feedback/SkeletonBlock';
import {Screen} from '@/shared/ui/layout/Screen';
import {FleetMap} from './FleetMap';
import {NoVehicles} from './NoVehicles';

export function FleetMapScreen(): ReactElement {
  const {t} = useTranslation('vehicles');
  const {height} = useWindowDimensions();
  const query = useVehicleList();
  return (
    <Screen title={t('map.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryView
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={height} radius={0} />
          </Skeleton>
        }>
        {vehicles => (vehicles.length > 0 ? <FleetMap vehicles={vehicles} /> : <NoVehicles />)}
      </QueryView>
    </Screen>
  );
}
