import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {isPhoto} from '@/entities/message/messageRules';
import {AppText} from '@/shared/ui/AppText';
import type {MessageRow} from '../model/threadRows';
import {useBubbleColors} from '../model/useBubbleColors';
import {FileAttachment} from './FileAttachment';
import {MessageStatus} from './MessageStatus';
import {PhotoAttachment} from './PhotoAttachment';
import {RejectionActions} from './RejectionActions';
import {UploadProgress} from './UploadProgress';

export function MessageBubble({row}: {row: MessageRow}): ReactElement {
  const {status, text, attachment, outboxEntry} = row;
  const colors = useBubbleColors(status);
  const isIncoming = status === 'incoming';
  const hasPhoto = attachment !== null && isPhoto(attachment.mimeType);

  return (
    <View style={[styles.row, !isIncoming && styles.outgoingRow]}>
      {row.isSenderNameShown && (
        <AppText
          variant="footnote"
          weight="medium"
          color="textSecondary"
          numberOfLines={1}
          style={styles.senderName}>
          {row.senderName}
        </AppText>
      )}
      <View
        style={[
          styles.bubble,
          isIncoming ? styles.incomingBubble : styles.outgoingBubble,
          hasPhoto && styles.photoBubble,
          {backgroundColor: colors.fill, borderColor: colors.outline},
        ]}>
        {/* The keys keep a recycled row from showing the state of another attachment. */}
        {hasPhoto && (
          <PhotoAttachment key={attachment.id} attachment={attachment} row={row} colors={colors} />
        )}
        {attachment && !hasPhoto && (
          <FileAttachment key={attachment.id} attachment={attachment} colors={colors} />
        )}
        {status === 'pending' && outboxEntry && <UploadProgress entry={outboxEntry} />}
        {text ? (
          <AppText
            selectable
            variant="rowTitle"
            weight="regular"
            style={[styles.text, {color: colors.text}]}>
            {text}
          </AppText>
        ) : null}
        <MessageStatus row={row} color={colors.detail} />
      </View>
      {outboxEntry?.rejectionCode && (
        <RejectionActions entry={outboxEntry} code={outboxEntry.rejectionCode} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', gap: 3, paddingBottom: 10},
  outgoingRow: {alignItems: 'flex-end'},
  senderName: {paddingHorizontal: 6},
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 7,
    borderWidth: 1,
    borderRadius: 18,
  },
  incomingBubble: {borderBottomLeftRadius: 5},
  outgoingBubble: {borderBottomRightRadius: 5},
  photoBubble: {width: 250},
  text: {lineHeight: 22},
});
