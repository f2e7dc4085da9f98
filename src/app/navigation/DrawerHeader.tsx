import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCurrentUser} from '@/shared/session/useCurrentUser';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {Avatar} from '@/shared/ui/display/Avatar';
import {Logo} from '@/shared/ui/Logo';

export function DrawerHeader(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const user = useCurrentUser();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: top + 16}]}>
      <View style={styles.row}>
        <Logo size={32} />
        <AppText variant="cardTitle" color="headerText">
          {t('appName')}
        </AppText>
      </View>
      <View style={styles.row}>
        <Avatar name={user.name} size={48} />
        <View style={styles.user}>
          <AppText variant="cardTitle" color="headerText" numberOfLines={2}>
            {user.name}
          </AppText>
          <AppText variant="caption" color="headerTextSecondary">
            {t(`roles.${user.role}`)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {gap: 20, padding: 20, backgroundColor: colors.headerBackground},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  user: {flex: 1},
}));
