import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatShortAddress} from '@/entities/address/formatAddress';
import type {Address, Route} from '@/shared/api/generated/api.schemas';
import {joinParts} from '@/shared/lib/text';
import {useColors} from '@/shared/theme/useTheme';
import {Card} from '@/shared/ui/display/Card';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {SectionLabel} from '@/shared/ui/display/SectionLabel';

export type NewStop =
  | {type: 'other_end'; bookingId: string}
  | {type: 'warehouse'}
  | {type: 'address'; address: Address};

interface StopSuggestionsProps {
  route: Route;
  isDisabled: boolean;
  onSelect: (stop: NewStop) => void;
}

/** The warehouse and each booking's missing end, added with one tap. */
export function StopSuggestions({
  route: {depotAddress, stops},
  isDisabled,
  onSelect,
}: StopSuggestionsProps): ReactElement | null {
  const {t} = useTranslation(['routes', 'bookingTerms']);
  const colors = useColors();
  const missingEnds = stops.flatMap(({booking, kind, missingOtherEnd: address}) =>
    booking && address ? {booking, kind, address} : [],
  );
  if (!depotAddress && missingEnds.length === 0) {
    return null;
  }
  const rowProps = {disabled: isDisabled, trailing: <Plus size={20} color={colors.primary} />};
  return (
    <>
      <SectionLabel isAboveCard label={t('pickup.suggestions')} />
      <Card variant="rows">
        <DividedRows>
          {depotAddress && (
            <ListRow
              {...rowProps}
              icon={Warehouse}
              title={t('bookingTerms:warehouse')}
              subtitle={formatShortAddress(depotAddress)}
              onPress={() => onSelect({type: 'warehouse'})}
            />
          )}
          {missingEnds.map(({booking, kind, address}) => (
            <ListRow
              key={booking.id}
              {...rowProps}
              icon={Package}
              iconTone="warning"
              title={t(`otherEndOf.${kind}.title`, {name: booking.customerName})}
              subtitle={joinParts(booking.ref, formatShortAddress(address))}
              onPress={() => onSelect({type: 'other_end', bookingId: booking.id})}
            />
          ))}
        </DividedRows>
      </Card>
    </>
  );
}
