import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/ui/buttons/Button';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {Notice} from '@/shared/ui/feedback/Notice';
import {Columns} from '@/shared/ui/layout/Columns';
import {MapPin} from '@/shared/ui/map/MapPin';
import {Sheet} from '@/shared/ui/sheets/Sheet';
import {describeOptimisation, isRouteChanged} from '../model/describeOptimisation';
import {formatStopWindow, getStopTitle} from '../model/describeStop';
import type {Optimisation} from '../model/useOptimisation';
import {StopTime} from './StopTime';

/** Lists the windows that an optimised route still misses. */
export function LateStopsSheet({optimisation}: {optimisation: Optimisation}): ReactElement | null {
  const {t} = useTranslation(['routes', 'common']);
  const {lateResult: result, lateStopsSheet, undoOptimisation} = optimisation;
  if (!result) {
    return null;
  }
  const lateStopIds = new Set(result.windowViolations.map(violation => violation.stopId));
  const lateStops = result.route.stops.filter(stop => lateStopIds.has(stop.id));
  return (
    <Sheet
      isVisible={lateStopsSheet.isOpen}
      onClose={lateStopsSheet.close}
      icon={ClockAlert}
      iconTone="danger"
      title={t('optimisation.stillLate', {count: lateStops.length})}
      subtitle={t('optimisation.lateAdvice')}
      toolbar={<Notice tone="primary" message={describeOptimisation(result)} />}
      footer={
        <Columns>
          {isRouteChanged(result) && (
            <Button
              variant="secondary"
              label={t('optimisation.undo')}
              onPress={() => void undoOptimisation(result)}
            />
          )}
          <Button label={t('common:actions.done')} onPress={lateStopsSheet.close} />
        </Columns>
      }>
      <DividedRows>
        {lateStops.map(stop => (
          <ListRow
            key={stop.id}
            leading={<MapPin label={String(stop.seq)} tone="danger" />}
            title={getStopTitle(stop)}
            subtitle={t('optimisation.window', {window: formatStopWindow(stop)})}
            trailing={<StopTime stop={stop} />}
          />
        ))}
      </DividedRows>
    </Sheet>
  );
}
