import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {BookingListQuery} from '@/entities/booking/useBookingList';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import type {HeaderProps} from '@/shared/ui/layout/Header';
import {Screen} from '@/shared/ui/layout/Screen';
import {HasBottomBarContext} from '@/shared/ui/layout/useBottomInset';
import {formatTotalSize} from '../model/bookingSummary';
import type {SelectionStore} from '../model/selectionStore';
import {useBookingActions} from '../model/useBookingActions';
import {useSelection} from '../model/useSelection';
import {BookingActionSheets} from './BookingActionSheets';
import {BulkBar} from './BulkBar';

interface SelectableScreenProps extends HeaderProps {
  query: BookingListQuery;
  selectionStore: SelectionStore;
  children: ReactNode;
}

/** A screen that lists bookings. In selection mode it replaces its title bar and adds the bulk bar. */
export function SelectableScreen({
  query,
  selectionStore,
  children,
  headerContent,
  ...titleBar
}: SelectableScreenProps): ReactElement {
  const {t} = useTranslation('bookings');
  const hasTabBar = useContext(HasBottomBarContext);
  const {isSelecting, bookings, isComplete, toggleAll, endSelection} = useSelection(
    selectionStore,
    query,
  );
  const actions = useBookingActions(endSelection);

  const selectionBar: HeaderProps = {
    leading: 'close',
    onLeadingPress: endSelection,
    title: t('selection.title', {selectedCount: bookings.length}),
    subtitle: bookings.length > 0 ? formatTotalSize(bookings) : t('selection.prompt'),
    actions: (
      <IconButton
        icon={isComplete ? ListX : ListChecks}
        label={t(isComplete ? 'selection.deselectAll' : 'selection.selectAll')}
        isLoading={query.isFetchingNextPage}
        isDisabled={!query.data || query.isPlaceholderData}
        onPress={() => void toggleAll()}
      />
    ),
  };

  return (
    <Screen
      {...(isSelecting ? selectionBar : titleBar)}
      headerContent={headerContent}
      dataUpdatedAt={query.dataUpdatedAt}>
      <HasBottomBarContext value={hasTabBar || isSelecting}>
        <View style={styles.content}>{children}</View>
      </HasBottomBarContext>
      {isSelecting && (
        <BulkBar
          bookings={bookings}
          onAction={name => actions.startAction(name, bookings)}
          onRoutePlanned={endSelection}
        />
      )}
      <BookingActionSheets actions={actions} isSelection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, overflow: 'hidden'},
});
