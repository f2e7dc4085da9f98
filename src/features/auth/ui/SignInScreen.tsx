import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {Logo} from '@/shared/ui/Logo';
import {SignInCard} from './SignInCard';

/** Keeps the Sign in button, below the focused field, above the keyboard. */
const KEYBOARD_CLEARANCE = 180;

export function SignInScreen(): ReactElement {
  const {t} = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}>
        <View style={styles.brand}>
          <Logo size={64} />
          <AppText variant="display" color="headerText" style={styles.name}>
            {t('common:appName')}
          </AppText>
          <AppText variant="cardTitle" weight="regular" color="headerTextSecondary">
            {t('tagline')}
          </AppText>
        </View>
        <View style={[styles.content, {paddingBottom: insets.bottom + 16}]}>
          <SignInCard />
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {t('accountsNote')}
          </AppText>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.headerBackground},
  scrollView: {backgroundColor: colors.screenBackground},
  brand: {
    gap: 6,
    paddingHorizontal: 24,
    paddingTop: 56,
    paddingBottom: 70,
    backgroundColor: colors.headerBackground,
  },
  name: {marginTop: 14},
  content: {gap: 12, marginTop: -40, paddingHorizontal: 16},
  note: {textAlign: 'center'},
}));
