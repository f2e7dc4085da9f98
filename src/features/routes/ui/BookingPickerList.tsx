import PackageCheck from 'lucide-react-native/icons/package-check';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BookingCard} from '@/entities/booking/BookingCard';
import {SectionLabel} from '@/shared/ui/display/SectionLabel';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {CardList} from '@/shared/ui/layout/CardList';
import type {BookingPicker} from '../model/useBookingPicker';

interface BookingPickerListProps {
  picker: BookingPicker;
  /** Scrolls with the list, above it. */
  children?: ReactNode;
}

export function BookingPickerList({picker, children}: BookingPickerListProps): ReactElement {
  const {t} = useTranslation('routes');
  const {query, selectedIds, toggleBooking} = picker;
  const header = (
    <View style={styles.header}>
      {children}
      <QueryView query={query} skeleton={<RowsSkeleton variant="rows" rowCount={5} />}>
        {({items}) =>
          items.length > 0 ? (
            <SectionLabel isAboveCard label={t('picker.heading')} />
          ) : (
            <EmptyState
              icon={PackageCheck}
              title={t('picker.emptyTitle')}
              message={t('picker.emptyMessage')}
            />
          )
        }
      </QueryView>
    </View>
  );
  return (
    <CardList
      data={query.data?.items}
      extraData={selectedIds}
      ListHeaderComponent={header}
      isFetchingNextPage={query.isFetchingNextPage}
      onRefresh={query.refetch}
      onEndReached={() => void query.loadMore()}
      renderItem={({item}) => (
        <BookingCard
          booking={item}
          isSelected={selectedIds.includes(item.id)}
          onPress={() => toggleBooking(item.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: 12, paddingBottom: 12},
});
