import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {OfflineBanner} from '../feedback/OfflineBanner';
import {Header, type HeaderProps} from './Header';
import {HasBottomBarContext, useBottomInset} from './useBottomInset';

interface ScreenProps extends HeaderProps {
  /** The main query's `dataUpdatedAt`, for the offline banner. */
  dataUpdatedAt?: number;
  /** The main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: brand header, offline banner, content and an optional footer. */
export function Screen({
  dataUpdatedAt,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      <Header {...headerProps} />
      <OfflineBanner dataUpdatedAt={dataUpdatedAt} />
      <HasBottomBarContext value={Boolean(footer) || bottomInset === 0}>
        <View style={styles.content}>{children}</View>
      </HasBottomBarContext>
      {footer ? (
        <View style={[styles.footer, {paddingBottom: bottomInset + 12}]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.screenBackground},
  content: {flex: 1, overflow: 'hidden'},
  footer: {
    gap: 12,
    paddingHorizontal: 16,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
}));
