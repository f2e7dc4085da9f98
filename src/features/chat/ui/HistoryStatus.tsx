import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/shared/ui/buttons/Button';
import type {MessagesQuery} from '../model/useMessages';

/** Shown above the oldest loaded message while earlier ones are missing. */
export function HistoryStatus({query}: {query: MessagesQuery}): ReactElement | null {
  const {t} = useTranslation('chat');
  if (query.data && !query.hasNextPage) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Button
        isCompact
        variant="secondary"
        label={t('thread.loadEarlier')}
        isLoading={query.isFetching}
        onPress={() => void (query.hasNextPage ? query.fetchNextPage() : query.refetch())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', paddingVertical: 16},
});
