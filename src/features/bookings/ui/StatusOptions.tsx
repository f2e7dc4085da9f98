import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {STATUS_TONES} from '@/entities/booking/bookingStatus';
import {BookingStatus, type Booking} from '@/shared/api/generated/api.schemas';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {OptionRow} from '@/shared/ui/inputs/OptionRow';
import {STATUS_ICONS} from '../model/statusIcons';

interface StatusOptionsProps {
  bookings: Booking[];
  isSelection: boolean;
  selectedStatus: BookingStatus | undefined;
  onSelect: (status: BookingStatus) => void;
}

/** An open booking is offered its allowed statuses. A selection is offered all, with how many each would change. */
export function StatusOptions({
  bookings,
  isSelection,
  selectedStatus,
  onSelect,
}: StatusOptionsProps): ReactElement {
  const {t} = useTranslation(['bookings', 'bookingTerms']);
  const options = Object.values(BookingStatus)
    .map(status => ({
      status,
      count: bookings.filter(booking => booking.allowedStatuses.includes(status)).length,
    }))
    .filter(option => isSelection || option.count > 0);

  return (
    <DividedRows>
      {options.map(({status, count}) => (
        <OptionRow
          key={status}
          icon={STATUS_ICONS[status]}
          iconTone={count > 0 ? STATUS_TONES[status] : 'neutral'}
          title={t(`bookingTerms:status.${status}`)}
          subtitle={
            count === bookings.length
              ? t(`status.description.${status}`)
              : t('status.appliesTo', {count, total: bookings.length})
          }
          isSelected={status === selectedStatus}
          onPress={() => onSelect(status)}
        />
      ))}
    </DividedRows>
  );
}
