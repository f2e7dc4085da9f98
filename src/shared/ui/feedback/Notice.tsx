import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '@/shared/theme/palettes';
import {useColors} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';
import {TextButton} from '../buttons/TextButton';

const TONE_ICONS: Partial<Record<Tone, LucideIcon>> = {
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: LucideIcon;
  action?: {label: string; onPress: () => void};
}

export function Notice({
  tone,
  message,
  icon: Icon = TONE_ICONS[tone] ?? Info,
  action,
}: NoticeProps): ReactElement {
  const {fill, text} = useColors().tones[tone];
  return (
    <View style={[styles.notice, {backgroundColor: fill}]}>
      <Icon size={18} color={text} />
      <AppText
        role="alert"
        aria-live="polite"
        variant="caption"
        weight="medium"
        tone={tone}
        style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: 12,
  },
  message: {flex: 1},
});
