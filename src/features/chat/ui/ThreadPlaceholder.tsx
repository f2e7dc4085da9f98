import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import type {Conversation} from '@/shared/api/generated/api.schemas';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {LoadFailure} from '@/shared/ui/feedback/LoadFailure';
import type {MessagesQuery} from '../model/useMessages';
import {ThreadSkeleton} from './ThreadSkeleton';

interface ThreadPlaceholderProps {
  conversation: Conversation;
  query: MessagesQuery;
}

/** The loading, failed or empty state of a thread. It scrolls, because the keyboard leaves it little height. */
export function ThreadPlaceholder({
  conversation: {name, participantType},
  query,
}: ThreadPlaceholderProps): ReactElement {
  const {t} = useTranslation('chat');
  if (query.isPending) {
    return <ThreadSkeleton />;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {query.isLoadingError ? (
        <LoadFailure error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <EmptyState
          icon={MessageCircle}
          title={t('thread.emptyTitle')}
          message={t(`thread.emptyMessage.${participantType}`, {name})}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
