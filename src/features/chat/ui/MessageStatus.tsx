import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {toBusinessTime} from '@/shared/lib/businessTime';
import {AppText} from '@/shared/ui/AppText';
import type {MessageRow} from '../model/threadRows';

const STATUS_ICONS = {
  incoming: null,
  pending: Clock,
  rejected: CircleAlert,
  sent: Check,
  read: CheckCheck,
};

interface MessageStatusProps {
  row: MessageRow;
  color: string;
}

/** Shows the time with its ticks, or else the status of a message that is still in the outbox. */
export function MessageStatus({
  row: {status, sentAt, senderName},
  color,
}: MessageStatusProps): ReactElement {
  const {t} = useTranslation('chat');
  const Icon = STATUS_ICONS[status];
  const time = sentAt && toBusinessTime(sentAt);
  const label = t(`status.${status}`, {time: time ?? '', senderName: senderName ?? ''});
  return (
    <View accessible aria-label={label} style={[styles.status, !time && styles.unsent]}>
      <AppText variant="footnote" style={{color}}>
        {time ?? label}
      </AppText>
      {Icon && <Icon size={14} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: 4},
  unsent: {flexDirection: 'row-reverse'},
});
