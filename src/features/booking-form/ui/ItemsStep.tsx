import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type {ReactElement} from 'react';
import {useController, useFieldArray, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {JobType} from '@/shared/api/generated/api.schemas';
import {Button} from '@/shared/ui/buttons/Button';
import {Card} from '@/shared/ui/display/Card';
import {SegmentedControl} from '@/shared/ui/inputs/SegmentedControl';
import {SwitchRow} from '@/shared/ui/inputs/SwitchRow';
import {MAX_ITEM_COUNT} from '../model/formSchema';
import {EMPTY_ITEM, type BookingFormValues} from '../model/formValues';
import {ItemCard} from './ItemCard';
import {PaymentCard} from './PaymentCard';

const JOB_TYPES: JobType[] = ['parcel', 'furniture', 'removal', 'pallet'];

export function ItemsStep({isBusiness}: {isBusiness: boolean}): ReactElement {
  const {t} = useTranslation(['bookingForm', 'bookingTerms']);
  const {control} = useFormContext<BookingFormValues>();
  const jobType = useController({control, name: 'jobType'}).field;
  const shippingLabel = useController({control, name: 'shippingLabel'}).field;
  const {fields: items, append, remove} = useFieldArray({control, name: 'items'});

  return (
    <>
      <SegmentedControl
        label={t('items.jobType')}
        segments={JOB_TYPES.map(value => ({value, label: t(`bookingTerms:jobType.${value}`)}))}
        value={jobType.value}
        onChange={jobType.onChange}
      />
      {items.map((item, index) => (
        <ItemCard
          key={item.id}
          index={index}
          example={t(`items.examples.${jobType.value}`)}
          onRemove={items.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {items.length < MAX_ITEM_COUNT && (
        <Button
          isCompact
          variant="secondary"
          icon={Plus}
          label={t('items.add')}
          onPress={() => append(EMPTY_ITEM)}
        />
      )}
      <Card variant="rows">
        <SwitchRow
          icon={Tag}
          title={t('items.labels')}
          subtitle={t('items.labelsHint')}
          value={shippingLabel.value}
          onChange={shippingLabel.onChange}
        />
      </Card>
      <PaymentCard isBusiness={isBusiness} />
    </>
  );
}
