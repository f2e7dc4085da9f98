import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AssignmentOption} from '@/shared/api/generated/api.schemas';
import {joinParts, matchesSearch} from '@/shared/lib/text';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {Notice} from '@/shared/ui/feedback/Notice';
import {AssignmentOptionRow} from './AssignmentOptionRow';

/** A sheet's content is not virtualised. */
const MAX_ROW_COUNT = 30;

interface AssignmentOptionsProps {
  options: AssignmentOption[];
  searchText: string;
  selectedDriverId: string | undefined;
  onSelect: (driverId: string) => void;
}

export function AssignmentOptions({
  options,
  searchText,
  selectedDriverId,
  onSelect,
}: AssignmentOptionsProps): ReactElement {
  const {t} = useTranslation('bookings');
  const matches = options.filter(({driverName, vehicle}) =>
    matchesSearch(joinParts(driverName, vehicle?.rego), searchText),
  );
  if (matches.length === 0) {
    const message = t(options.length === 0 ? 'assign.noDrivers' : 'assign.noMatches');
    return <Notice tone="neutral" message={message} />;
  }
  const hiddenCount = matches.length - MAX_ROW_COUNT;

  return (
    <>
      <DividedRows>
        {matches.slice(0, MAX_ROW_COUNT).map(option => (
          <AssignmentOptionRow
            key={option.driverId}
            option={option}
            isSelected={option.driverId === selectedDriverId}
            onPress={() => onSelect(option.driverId)}
          />
        ))}
      </DividedRows>
      {hiddenCount > 0 && (
        <Notice tone="neutral" message={t('filters.hiddenOptions', {hiddenCount})} />
      )}
    </>
  );
}
