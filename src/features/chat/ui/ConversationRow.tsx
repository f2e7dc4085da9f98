import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Conversation} from '@/shared/api/generated/api.schemas';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {AppText} from '@/shared/ui/AppText';
import {Avatar} from '@/shared/ui/display/Avatar';
import {CountBadge} from '@/shared/ui/display/CountBadge';
import {Touchable} from '@/shared/ui/Touchable';
import {formatInboxTime} from '../model/chatFormat';
import {useConversationPreview} from '../model/useConversationPreview';

interface ConversationRowProps {
  conversation: Conversation;
  today: string;
}

export function ConversationRow({conversation, today}: ConversationRowProps): ReactElement {
  const {t} = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  const {summary, marker} = useConversationPreview(conversation);
  const {id, name, online, unread, lastMessageAt} = conversation;
  const isUnread = unread > 0;
  const typeLabel = t(`participantType.${conversation.participantType}`);
  const time = lastMessageAt && formatInboxTime(lastMessageAt, today);
  const label = compact([
    name,
    typeLabel,
    online && t('common:online'),
    isUnread && t('unreadCount', {count: unread}),
    marker?.label,
    summary,
    time,
  ]).join(', ');

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Thread', {conversationId: id})}
      style={styles.row}>
      <Avatar name={name} isOnline={online ?? undefined} size={48} />
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <AppText
            variant="rowTitle"
            weight={isUnread ? 'bold' : 'medium'}
            numberOfLines={1}
            style={styles.name}>
            {name}
          </AppText>
          <AppText variant="footnote" color="textSecondary" style={styles.type}>
            {typeLabel}
          </AppText>
          <AppText
            variant="footnote"
            weight={isUnread ? 'bold' : 'regular'}
            color={isUnread ? 'primary' : 'textSecondary'}>
            {time}
          </AppText>
        </View>
        <View style={styles.previewLine}>
          {marker && (
            <AppText variant="label" tone={marker.tone}>
              {marker.label}
            </AppText>
          )}
          <AppText
            variant="label"
            weight="regular"
            color={isUnread ? 'textPrimary' : 'textSecondary'}
            numberOfLines={1}
            style={styles.summary}>
            {summary}
          </AppText>
          {isUnread && <CountBadge count={unread} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11},
  lines: {flex: 1, gap: 2},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
  name: {flexShrink: 1},
  type: {flexGrow: 1, flexShrink: 0},
  previewLine: {minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 6},
  summary: {flex: 1},
});
