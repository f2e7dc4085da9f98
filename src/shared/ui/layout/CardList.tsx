import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useColors} from '@/shared/theme/useTheme';
import {FLOATING_BUTTON_CLEARANCE} from '../buttons/FloatingButton';
import {useBottomInset} from './useBottomInset';
import {useRefreshControl} from './useRefreshControl';

interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'extraData' | 'onEndReached' | 'ListHeaderComponent'
> {
  onRefresh?: () => Promise<unknown>;
  isFetchingNextPage?: boolean;
  hasFloatingButton?: boolean;
  /** Reduces the top padding, under a row of chips. */
  isBelowFilters?: boolean;
}

function CardGap(): ReactElement {
  return <View style={styles.gap} />;
}

function getItemKey(item: {id: string}): string {
  return item.id;
}

/** A virtualised list of cards. */
export function CardList<Item extends {id: string}>({
  onRefresh,
  isFetchingNextPage,
  hasFloatingButton,
  isBelowFilters,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const colors = useColors();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 16);
  return (
    <FlashList
      {...listProps}
      keyExtractor={getItemKey}
      ItemSeparatorComponent={CardGap}
      ListFooterComponent={
        isFetchingNextPage ? (
          <ActivityIndicator color={colors.primary} style={styles.spinner} />
        ) : null
      }
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: 16,
        paddingTop: isBelowFilters ? 4 : 16,
        paddingBottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  gap: {height: 8},
  spinner: {padding: 16},
});
