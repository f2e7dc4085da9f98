import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DriverSummary} from '@/shared/api/generated/api.schemas';
import {joinParts} from '@/shared/lib/text';
import {Avatar} from '@/shared/ui/display/Avatar';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {Notice} from '@/shared/ui/feedback/Notice';
import {RetryNotice} from '@/shared/ui/feedback/RetryNotice';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {OptionRow} from '@/shared/ui/inputs/OptionRow';
import {searchDrivers} from './searchDrivers';
import {useDriverList} from './useDriverList';

/** A sheet mounts all of its rows, so a larger fleet is narrowed by search. */
const MAX_ROW_COUNT = 30;

export interface DriverOptionsProps {
  searchText: string;
  selectedId?: string | null;
  /** A driver to leave out, such as the route's driver when choosing its jockey. */
  excludedId?: string | null;
  /** Adds a first row with this label, which selects null. */
  noneLabel?: string;
  onSelect: (driver: DriverSummary | null) => void;
}

export function DriverOptions({
  searchText,
  selectedId,
  excludedId,
  noneLabel,
  onSelect,
}: DriverOptionsProps): ReactElement {
  const {t} = useTranslation(['drivers', 'common']);
  const {data, error, refetch} = useDriverList();
  if (!data && error) {
    return <RetryNotice query={{error, refetch}} />;
  }
  if (!data) {
    return <RowsSkeleton variant="rows" rowCount={4} />;
  }

  const drivers = searchDrivers(data, searchText).filter(driver => driver.id !== excludedId);
  return (
    <>
      <DividedRows>
        {noneLabel !== undefined && searchText === '' && (
          <OptionRow
            title={noneLabel}
            icon={UserRoundX}
            iconTone="neutral"
            isSelected={!selectedId}
            onPress={() => onSelect(null)}
          />
        )}
        {drivers.slice(0, MAX_ROW_COUNT).map(driver => (
          <OptionRow
            key={driver.id}
            title={driver.name}
            subtitle={joinParts(
              t(driver.online ? 'common:online' : 'common:offline'),
              driver.vehicle?.rego ?? t('noVehicle'),
            )}
            leading={<Avatar name={driver.name} isOnline={driver.online} size={40} />}
            isSelected={driver.id === selectedId}
            onPress={() => onSelect(driver)}
          />
        ))}
      </DividedRows>
      {drivers.length === 0 && (
        <Notice tone="neutral" message={t(searchText ? 'picker.noMatch' : 'picker.empty')} />
      )}
      {drivers.length > MAX_ROW_COUNT && (
        <Notice
          tone="neutral"
          message={t('picker.more', {count: drivers.length - MAX_ROW_COUNT})}
        />
      )}
    </>
  );
}
