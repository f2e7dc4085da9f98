import {FlashList, type FlashListRef} from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type NativeScrollEvent} from 'react-native';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import type {MessageRow} from '../model/threadRows';
import type {MessagesQuery} from '../model/useMessages';
import {DateSeparator} from './DateSeparator';
import {HistoryStatus} from './HistoryStatus';
import {MessageBubble} from './MessageBubble';

const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

function renderRow({item}: {item: MessageRow}): ReactElement {
  return (
    <>
      {item.separatorDate ? <DateSeparator date={item.separatorDate} /> : null}
      <MessageBubble row={item} />
    </>
  );
}

function isFarFromEnd({contentSize, contentOffset, layoutMeasurement}: NativeScrollEvent): boolean {
  const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distanceToEnd > layoutMeasurement.height * POSITION_OPTIONS.autoscrollToBottomThreshold;
}

export function MessageList({
  rows,
  query,
}: {
  rows: MessageRow[];
  query: MessagesQuery;
}): ReactElement {
  const {t} = useTranslation('chat');
  const styles = useStyles();
  const list = useRef<FlashListRef<MessageRow>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const lastRow = rows.at(-1);
  const lastQueuedKey = lastRow?.status === 'pending' ? lastRow.key : null;

  // Sending returns to the end from any position. An incoming message does so only from near the end.
  useEffect(() => {
    if (lastQueuedKey) {
      list.current?.scrollToEnd({animated: false});
    }
  }, [lastQueuedKey]);

  return (
    <>
      <FlashList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        ListHeaderComponent={<HistoryStatus query={query} />}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onStartReached={() => query.hasNextPage && void query.fetchNextPage({cancelRefetch: false})}
        onStartReachedThreshold={1.5}
        onScroll={event => setIsScrolledUp(isFarFromEnd(event.nativeEvent))}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <View style={styles.scrollButton}>
          <IconButton
            variant="plain"
            icon={ChevronDown}
            label={t('thread.scrollToLatest')}
            onPress={() => list.current?.scrollToEnd({animated: false})}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {paddingHorizontal: 16},
  scrollButton: {
    position: 'absolute',
    right: 16,
    bottom: 12,
    borderWidth: 1,
    borderRadius: 999,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
    boxShadow: colors.floatingShadow,
  },
}));
