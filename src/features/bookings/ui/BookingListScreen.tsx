import ListChecks from 'lucide-react-native/icons/list-checks';
import PackageOpen from 'lucide-react-native/icons/package-open';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {sumStatusCounts} from '@/entities/booking/bookingStatus';
import {useBookingList} from '@/entities/booking/useBookingList';
import {joinParts} from '@/shared/lib/text';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {createSelectionStore} from '../model/selectionStore';
import {BookingCards} from './BookingCards';
import {SelectableScreen} from './SelectableScreen';

export function BookingListScreen({route, navigation}: ScreenProps<'BookingList'>): ReactElement {
  const {t} = useTranslation(['bookings', 'bookingTerms', 'common']);
  const {title, subtitle, filters} = route.params;
  const query = useBookingList(filters);
  const [selectionStore] = useState(createSelectionStore);
  const hasBookings = Boolean(query.data?.items.length);
  const isSingleDay =
    filters.date !== undefined || (filters.from !== undefined && filters.from === filters.to);
  const counts = query.data?.statusCounts;
  const countLabel =
    counts && t('bookingTerms:bookingCount', {count: sumStatusCounts(counts, filters.status)});

  return (
    <SelectableScreen
      query={query}
      selectionStore={selectionStore}
      title={title}
      subtitle={joinParts(subtitle, countLabel)}
      actions={
        hasBookings && (
          <IconButton
            icon={ListChecks}
            label={t('selection.start')}
            onPress={() => selectionStore.getState().selectIds([])}
          />
        )
      }>
      <BookingCards
        query={query}
        selectionStore={selectionStore}
        hasDates={!isSingleDay}
        emptyState={
          <EmptyState
            icon={PackageOpen}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{
              label: t('common:states.goBack'),
              variant: 'secondary',
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
    </SelectableScreen>
  );
}
