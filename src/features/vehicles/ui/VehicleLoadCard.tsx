import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Vehicle, VehicleLoad} from '@/shared/api/generated/api.schemas';
import {formatNumber, formatVolume, formatWeight} from '@/shared/lib/numbers';
import {Card} from '@/shared/ui/display/Card';
import {SectionLabel} from '@/shared/ui/display/SectionLabel';
import {RetryNotice} from '@/shared/ui/feedback/RetryNotice';
import {LoadMeter} from './LoadMeter';

interface VehicleLoadCardProps {
  vehicle: Vehicle;
  loadQuery: UseQueryResult<VehicleLoad>;
}

export function VehicleLoadCard({vehicle, loadQuery}: VehicleLoadCardProps): ReactElement {
  const {t} = useTranslation('vehicles');
  const load = loadQuery.data;
  return (
    <Card>
      <SectionLabel label={t('load.title')} />
      <LoadMeter
        label={t('load.volume')}
        value={load?.volumeM3}
        limit={vehicle.capacityM3}
        formatLimit={formatVolume}
      />
      <LoadMeter
        label={t('load.weight')}
        value={load?.weightKg}
        limit={vehicle.maxWeightKg}
        formatLimit={formatWeight}
      />
      <LoadMeter
        label={t('load.stops')}
        value={load?.stopCount}
        limit={vehicle.maxStops}
        formatLimit={formatNumber}
      />
      {!load && <RetryNotice query={loadQuery} />}
    </Card>
  );
}
