import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {BookingKind} from '@/shared/api/generated/api.schemas';
import {SegmentedControl} from '@/shared/ui/inputs/SegmentedControl';
import type {BookingFormValues} from '../model/formValues';

const KINDS: BookingKind[] = ['delivery', 'collection'];

export function KindControl(): ReactElement {
  const {t} = useTranslation(['bookingForm', 'bookingTerms']);
  const {control, getValues, setValue} = useFormContext<BookingFormValues>();
  const kind = useWatch({control, name: 'kind'});

  function changeKind(nextKind: BookingKind): void {
    const {useWarehouse, pickupAddress, dropoffAddress, pickupSearchText, dropoffSearchText} =
      getValues();
    // The warehouse moves to the other end, so the customer's address takes its position.
    if (useWarehouse && nextKind !== kind) {
      setValue('pickupAddress', dropoffAddress);
      setValue('dropoffAddress', pickupAddress);
      setValue('pickupSearchText', dropoffSearchText);
      setValue('dropoffSearchText', pickupSearchText);
    }
    setValue('kind', nextKind, {shouldDirty: true});
  }

  return (
    <SegmentedControl
      label={t('kind')}
      segments={KINDS.map(value => ({value, label: t(`bookingTerms:kind.${value}`)}))}
      value={kind}
      onChange={changeKind}
    />
  );
}
