import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {sumStatusCounts} from '@/entities/booking/bookingStatus';
import {formatDate} from '@/shared/lib/formatDate';
import {Button} from '@/shared/ui/buttons/Button';
import {Columns} from '@/shared/ui/layout/Columns';
import {Sheet} from '@/shared/ui/sheets/Sheet';
import type {DayBookings} from '../model/useDayBookings';
import {FilterSections} from './FilterSections';

interface FilterSheetProps {
  isVisible: boolean;
  onClose: () => void;
  day: DayBookings;
}

/** Each change applies at once, and the main button shows how many bookings match. */
export function FilterSheet({isVisible, onClose, day}: FilterSheetProps): ReactElement {
  const {t} = useTranslation('bookings');
  const {date, filters, setFilters, hasFilters, query} = day;
  const counts = query.data?.statusCounts;
  const showLabel = counts
    ? t('filters.showCount', {count: sumStatusCounts(counts, filters.status)})
    : t('filters.show');

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      icon={SlidersHorizontal}
      title={t('filters.title')}
      subtitle={formatDate(date, 'long')}
      footer={
        <Columns weights={[3, 5]}>
          <Button
            variant="secondary"
            label={t('filters.clear')}
            isDisabled={!hasFilters}
            onPress={() => setFilters({})}
          />
          <Button label={showLabel} onPress={onClose} />
        </Columns>
      }>
      <FilterSections filters={filters} onChange={setFilters} />
    </Sheet>
  );
}
