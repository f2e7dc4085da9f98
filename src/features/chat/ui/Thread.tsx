import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Conversation} from '@/shared/api/generated/api.schemas';
import {Notice} from '@/shared/ui/feedback/Notice';
import {Screen} from '@/shared/ui/layout/Screen';
import {describeContact} from '../model/chatFormat';
import {useThread} from '../model/useThread';
import {Composer} from './Composer';
import {MessageList} from './MessageList';
import {ThreadActions} from './ThreadActions';
import {ThreadPlaceholder} from './ThreadPlaceholder';

export function Thread({conversation}: {conversation: Conversation}): ReactElement {
  const {t} = useTranslation('chat');
  const {query, rows} = useThread(conversation);
  const {id, name, active} = conversation;
  return (
    <Screen
      title={name}
      subtitle={describeContact(conversation)}
      actions={<ThreadActions conversation={conversation} />}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        active ? (
          <Composer conversationId={id} />
        ) : (
          <Notice tone="neutral" message={t('thread.inactive', {name})} />
        )
      }>
      {rows.length > 0 ? (
        // The key restarts the list at its end when the history arrives above pending messages.
        <MessageList key={String(query.data === undefined)} rows={rows} query={query} />
      ) : (
        <ThreadPlaceholder conversation={conversation} query={query} />
      )}
    </Screen>
  );
}
