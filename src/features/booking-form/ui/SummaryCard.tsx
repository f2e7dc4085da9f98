import {sumBy} from 'es-toolkit';
import Building2 from 'lucide-react-native/icons/building-2';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatShortAddress} from '@/entities/address/formatAddress';
import {formatSize} from '@/entities/booking/formatBooking';
import {formatDistance} from '@/shared/lib/numbers';
import {formatPhone} from '@/shared/lib/phone';
import {joinParts} from '@/shared/lib/text';
import {TextButton} from '@/shared/ui/buttons/TextButton';
import {Card} from '@/shared/ui/display/Card';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {getPaymentType, type BookingFormValues} from '../model/formValues';
import {toJobItems} from '../model/requestBodies';
import type {Step} from '../model/useFormSteps';

interface SummaryCardProps {
  values: BookingFormValues;
  customerName: string | undefined;
  isBusiness: boolean;
  distanceKm: number | null;
  onEdit: (step: Step) => void;
}

export function SummaryCard({
  values,
  customerName,
  isBusiness,
  distanceKm,
  onEdit,
}: SummaryCardProps): ReactElement {
  const {t} = useTranslation(['bookingForm', 'bookingTerms', 'customers', 'common']);
  const {kind, useWarehouse, pickupAddress, dropoffAddress} = values;
  const [primaryAddress, otherAddress] =
    kind === 'delivery' ? [dropoffAddress, pickupAddress] : [pickupAddress, dropoffAddress];
  const otherEnd =
    useWarehouse || !otherAddress ? t('review.warehouse') : formatShortAddress(otherAddress);
  const contactName = values.contactName.trim();
  const contactDetails = joinParts(formatPhone(values.contactPhone.trim()), values.notes.trim());
  const items = toJobItems(values.items);
  const volumeM3 = sumBy(items, item => item.qty * item.volumeM3);
  const weightKg = sumBy(items, item => item.qty * item.weightKg);

  function renderEditButton(step: Step, section: string = t(`steps.${step}`)): ReactElement {
    return (
      <TextButton
        label={t('common:actions.edit')}
        accessibilityLabel={t('review.edit', {section: section.toLowerCase()})}
        onPress={() => onEdit(step)}
      />
    );
  }

  return (
    <Card variant="rows">
      <DividedRows>
        <ListRow
          icon={isBusiness ? Building2 : User}
          title={customerName ?? t('steps.customer')}
          subtitle={joinParts(
            t(`customers:clientType.${isBusiness ? 'business' : 'individual'}`),
            t(`bookingTerms:paymentType.${getPaymentType(values.paymentType, isBusiness)}`),
          )}
          trailing={renderEditButton('customer')}
        />
        <ListRow
          icon={MapPin}
          title={primaryAddress ? formatShortAddress(primaryAddress) : t('steps.addresses')}
          subtitle={joinParts(
            t(`review.otherEnd.${kind}`, {otherEnd}),
            distanceKm !== null && t('review.byRoad', {distance: formatDistance(distanceKm)}),
          )}
          trailing={renderEditButton('addresses')}
        />
        {(contactName !== '' || contactDetails !== '') && (
          <ListRow
            icon={StickyNote}
            title={contactName || t('contact.notes')}
            subtitle={contactDetails}
            trailing={renderEditButton('addresses', t('contact.notes'))}
          />
        )}
        <ListRow
          icon={Package}
          title={joinParts(
            t('bookingTerms:itemCount', {count: sumBy(items, item => item.qty)}),
            t(`bookingTerms:jobType.${values.jobType}`),
          )}
          subtitle={joinParts(
            formatSize(volumeM3, weightKg),
            values.shippingLabel && t('items.labels'),
          )}
          trailing={renderEditButton('items')}
        />
      </DividedRows>
    </Card>
  );
}
