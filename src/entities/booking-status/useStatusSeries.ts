import {useTranslation} from 'react-i18next';
import {STATUS_TONES} from '@/entities/booking/bookingStatus';
import type {BookingStatus} from '@/shared/api/generated/api.schemas';
import {useColors} from '@/shared/theme/useTheme';
import type {ChartSeries} from '@/shared/ui/charts/ChartSeries';

const CHART_ORDER: BookingStatus[] = [
  'delivered',
  'in_transit',
  'assigned',
  'pending',
  'failed',
  'cancelled',
];

/** Returns each status's label and chart colour, from the most complete to the least. */
export function useStatusSeries(): (ChartSeries & {key: BookingStatus})[] {
  const {t} = useTranslation('bookingTerms');
  const {tones} = useColors();
  return CHART_ORDER.map(status => ({
    key: status,
    label: t(`status.${status}`),
    color: tones[STATUS_TONES[status]].chart,
  }));
}
