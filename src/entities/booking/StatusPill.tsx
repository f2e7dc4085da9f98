import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BookingStatus} from '@/shared/api/generated/api.schemas';
import {Pill} from '@/shared/ui/display/Pill';
import {STATUS_TONES} from './bookingStatus';

export function StatusPill({status}: {status: BookingStatus}): ReactElement {
  const {t} = useTranslation('bookingTerms');
  return <Pill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
