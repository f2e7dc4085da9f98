import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';

export function CrashScreen({onRestart}: {onRestart: () => void}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{label: t('states.restart'), onPress: onRestart}}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.screenBackground},
}));
