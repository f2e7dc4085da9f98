import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SmsMessage} from '@/shared/api/generated/api.schemas';
import {formatPhone} from '@/shared/lib/phone';
import {joinParts} from '@/shared/lib/text';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';

/** Shows the first of `messages` as its recipient will read it, with the segments of them all. */
export function SmsBubble({messages}: {messages: SmsMessage[]}): ReactElement | null {
  const {t} = useTranslation('sms');
  const styles = useStyles();
  const [message] = messages;
  if (!message) {
    return null;
  }
  return (
    <>
      <View accessible style={styles.bubble}>
        <AppText variant="caption" weight="bold" tone="primary">
          {joinParts(message.recipientName, formatPhone(message.to))}
        </AppText>
        <AppText>{message.body}</AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {joinParts(
          t('characterCount', {count: [...message.body].length}),
          t('segmentCount', {count: message.segmentCount}),
          messages.length > 1 &&
            t('totalSegmentCount', {count: sumBy(messages, ({segmentCount}) => segmentCount)}),
        )}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    borderBottomLeftRadius: 6,
    backgroundColor: colors.primaryContainer,
  },
}));
