import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {LoadFailure} from '@/shared/ui/feedback/LoadFailure';
import {Screen} from '@/shared/ui/layout/Screen';
import {useConversation} from '../model/useConversation';
import {Thread} from './Thread';
import {ThreadSkeleton} from './ThreadSkeleton';

export function ThreadScreen({route}: ScreenProps<'Thread'>): ReactElement {
  const {t} = useTranslation('chat');
  const {data: conversation, error, refetch} = useConversation(route.params);
  if (conversation) {
    return <Thread key={conversation.id} conversation={conversation} />;
  }
  return (
    <Screen title={t('thread.title')}>
      {error ? <LoadFailure error={error} onRetry={() => void refetch()} /> : <ThreadSkeleton />}
    </Screen>
  );
}
