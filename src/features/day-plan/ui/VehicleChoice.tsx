import CircleCheck from 'lucide-react-native/icons/circle-check';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DayPlanOptions} from '@/shared/api/generated/api.schemas';
import {formatWindow} from '@/shared/lib/formatDate';
import {formatVolume} from '@/shared/lib/numbers';
import {joinParts} from '@/shared/lib/text';
import {openTab} from '@/shared/navigation/openTab';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {TextButton} from '@/shared/ui/buttons/TextButton';
import {Avatar} from '@/shared/ui/display/Avatar';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {OptionRow} from '@/shared/ui/inputs/OptionRow';
import {ScrollContent} from '@/shared/ui/layout/ScrollContent';
import type {PlanSetup} from '../model/usePlanSetup';

export function VehicleChoice({
  options,
  setup,
}: {
  options: DayPlanOptions;
  setup: PlanSetup;
}): ReactElement {
  const {t} = useTranslation('dayPlan', {keyPrefix: 'setup'});
  const navigation = useAppNavigation();
  const {bookingCount, vehicles} = options;

  if (bookingCount === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('nothingTitle')}
        message={t('nothingMessage')}
      />
    );
  }
  if (vehicles.length === 0) {
    return (
      <EmptyState
        icon={Truck}
        title={t('noVehicleTitle')}
        message={t('noVehicleMessage')}
        action={{label: t('viewVehicles'), onPress: () => openTab(navigation, 'Vehicles')}}
      />
    );
  }
  return (
    <ScrollContent>
      <Card variant="rows">
        <ListRow
          icon={Package}
          title={t('summary', {count: bookingCount})}
          subtitle={t('explanation')}
        />
      </Card>
      <Card style={styles.vehicles}>
        <CardHeader
          title={t('vehicles')}
          trailing={
            <TextButton
              label={t(setup.selectedIds.length === vehicles.length ? 'selectNone' : 'selectAll')}
              onPress={setup.toggleAllVehicles}
            />
          }
        />
        <DividedRows>
          {vehicles.map(({id, driverName, rego, capacityM3, schedule}) => (
            <OptionRow
              key={id}
              role="checkbox"
              leading={<Avatar name={driverName} />}
              title={driverName}
              subtitle={joinParts(
                rego,
                formatVolume(capacityM3),
                formatWindow(schedule.start, schedule.end),
              )}
              isSelected={setup.selectedIds.includes(id)}
              onPress={() => setup.toggleVehicle(id)}
            />
          ))}
        </DividedRows>
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  vehicles: {gap: 4, paddingBottom: 6},
});
