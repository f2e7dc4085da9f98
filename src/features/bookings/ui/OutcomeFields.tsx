import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {STATUS_TONES} from '@/entities/booking/bookingStatus';
import {TextButton} from '@/shared/ui/buttons/TextButton';
import {ListRow} from '@/shared/ui/display/ListRow';
import {STATUS_ICONS} from '../model/statusIcons';
import type {StatusForm} from '../model/useStatusForm';
import {DeliveryTimeFields} from './DeliveryTimeFields';
import {FailureFields} from './FailureFields';

interface OutcomeFieldsProps {
  status: 'delivered' | 'failed';
  form: StatusForm;
}

/** Replaces the list of statuses once the chosen one has fields of its own. */
export function OutcomeFields({status, form}: OutcomeFieldsProps): ReactElement {
  const {t} = useTranslation(['bookings', 'bookingTerms']);
  return (
    <>
      <ListRow
        icon={STATUS_ICONS[status]}
        iconTone={STATUS_TONES[status]}
        title={t(`bookingTerms:status.${status}`)}
        subtitle={t(`status.description.${status}`)}
        trailing={
          <TextButton
            label={t('status.change')}
            onPress={() => form.updateDraft({status: undefined})}
          />
        }
      />
      {status === 'delivered' ? <DeliveryTimeFields form={form} /> : <FailureFields form={form} />}
    </>
  );
}
