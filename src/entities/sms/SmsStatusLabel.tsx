import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SmsLog} from '@/shared/api/generated/api.schemas';
import {getToday, toBusinessDate, toBusinessTime} from '@/shared/lib/businessTime';
import {formatDate} from '@/shared/lib/formatDate';
import {useColors} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';

const STATUS_STYLES = {
  queued: {icon: Clock, tone: 'neutral'},
  sent: {icon: Check, tone: 'success'},
  failed: {icon: CircleAlert, tone: 'danger'},
} as const;

function formatSendTime(instant: string): string {
  const date = toBusinessDate(instant);
  return date === getToday() ? toBusinessTime(instant) : formatDate(date, 'dayMonth');
}

export function SmsStatusLabel({sms}: {sms: SmsLog | undefined}): ReactElement | null {
  const {t} = useTranslation('sms');
  const {tones} = useColors();
  if (!sms) {
    return null;
  }
  const {icon: Icon, tone} = STATUS_STYLES[sms.status];
  return (
    <View style={styles.label}>
      <Icon size={13} color={tones[tone].text} />
      <AppText variant="footnote" weight="medium" tone={tone} style={styles.text}>
        {t(`status.${sms.status}`, {
          time: formatSendTime(sms.createdAt),
          reason: sms.failureReason ? t(`reasons.${sms.failureReason}`) : '',
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flexDirection: 'row', alignItems: 'center', gap: 4},
  text: {flexShrink: 1},
});
