import {FlashList} from '@shopify/flash-list';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {FLOATING_BUTTON_CLEARANCE} from '@/shared/ui/buttons/FloatingButton';
import {Card} from '@/shared/ui/display/Card';
import {Divider} from '@/shared/ui/display/Divider';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {useRefreshControl} from '@/shared/ui/layout/useRefreshControl';

interface GroupedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

/** A paged, virtualised list whose rows are drawn as one card. */
export function GroupedList<Item>({
  query,
  getKey,
  renderRow,
  emptyState,
}: GroupedListProps<Item>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const refreshControl = useRefreshControl(query.refetch);
  if (query.data?.length === 0) {
    return emptyState;
  }
  return (
    <QueryView
      query={query}
      skeleton={
        <Card variant="rows" style={styles.skeleton}>
          <RowsSkeleton variant="rows" rowCount={7} />
        </Card>
      }>
      {items => (
        <FlashList
          data={items}
          keyExtractor={getKey}
          renderItem={({item, index}) => (
            <View
              style={[
                styles.row,
                index === 0 && styles.firstRow,
                index === items.length - 1 && styles.lastRow,
              ]}>
              {index > 0 && <Divider />}
              {renderRow(item)}
            </View>
          )}
          ListFooterComponent={
            query.isFetchingNextPage ? (
              <ActivityIndicator color={colors.primary} style={styles.spinner} />
            ) : null
          }
          onEndReached={() => query.hasNextPage && void query.fetchNextPage({cancelRefetch: false})}
          onEndReachedThreshold={2}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {paddingHorizontal: 16, paddingTop: 4, paddingBottom: FLOATING_BUTTON_CLEARANCE},
  skeleton: {marginHorizontal: 16, marginTop: 4},
  row: {
    // FlashList positions a row to within 1 point, so the rows overlap to leave no gap.
    marginBottom: -1,
    paddingBottom: 1,
    paddingHorizontal: 16,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  firstRow: {paddingTop: 4, borderTopWidth: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24},
  lastRow: {
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderBottomLeftRadius: 24,
    borderBottomRightRadius: 24,
  },
  spinner: {padding: 16},
}));
