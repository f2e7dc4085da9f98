import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useIsOnline} from '@/shared/api/connectionStore';
import {i18n} from '@/shared/i18n/i18n';
import {getToday, toBusinessDate, toBusinessTime} from '@/shared/lib/businessTime';
import {formatDate} from '@/shared/lib/formatDate';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';

function getBannerText(dataUpdatedAt: number | undefined): string {
  if (!dataUpdatedAt) {
    return i18n.t('offline');
  }
  const date = toBusinessDate(dataUpdatedAt);
  const time = toBusinessTime(dataUpdatedAt);
  return date === getToday()
    ? i18n.t('offlineSince', {time})
    : i18n.t('offlineSinceDate', {time, date: formatDate(date, 'short')});
}

export function OfflineBanner({dataUpdatedAt}: {dataUpdatedAt?: number}): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <WifiOff size={16} color={colors.tones.warning.text} />
      <AppText
        role="status"
        aria-live="polite"
        variant="caption"
        weight="medium"
        tone="warning"
        style={styles.text}>
        {getBannerText(dataUpdatedAt)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    backgroundColor: colors.tones.warning.fill,
  },
  text: {flex: 1},
}));
