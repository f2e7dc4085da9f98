import {useTranslation} from 'react-i18next';
import {useOpenDocument} from '@/entities/document/useOpenDocument';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {getBookingLabels} from '@/shared/api/generated/labels';

export function useOpenLabels({id, ref}: Booking): {openLabels: () => void; isOpening: boolean} {
  const {t} = useTranslation('bookings');
  const {mutate, isPending} = useOpenDocument();
  return {
    openLabels: () =>
      mutate({
        title: t('detail.labelsTitle', {ref}),
        fileName: `${ref}-labels.pdf`,
        download: () => getBookingLabels(id),
      }),
    isOpening: isPending,
  };
}
