import {DrawerActions, useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';
import {IconButton} from '../buttons/IconButton';

const LEADING_BUTTONS = {
  menu: {icon: Menu, labelKey: 'actions.openMenu'},
  back: {icon: ArrowLeft, labelKey: 'actions.back'},
  close: {icon: X, labelKey: 'actions.close'},
} as const;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the title and subtitle, such as with a SearchField. */
  titleContent?: ReactNode;
  leading?: keyof typeof LEADING_BUTTONS;
  /** Replaces the default of opening the drawer or going back. */
  onLeadingPress?: () => void;
  /** IconButtons at the right. */
  actions?: ReactNode;
  /** Shown below the title on the brand background, such as a WeekStrip. */
  headerContent?: ReactNode;
}

export function Header({
  title,
  subtitle,
  titleContent,
  leading = 'back',
  onLeadingPress,
  actions,
  headerContent,
}: HeaderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const {icon, labelKey} = LEADING_BUTTONS[leading];

  function runDefaultAction(): void {
    if (leading === 'menu') {
      navigation.dispatch(DrawerActions.openDrawer());
    } else {
      navigation.goBack();
    }
  }

  return (
    <View style={[styles.header, {paddingTop: top}]}>
      <View style={styles.bar}>
        <IconButton icon={icon} label={t(labelKey)} onPress={onLeadingPress ?? runDefaultAction} />
        <View style={styles.title}>
          {titleContent || (
            <>
              <AppText role="heading" variant="screenTitle" color="headerText" numberOfLines={1}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" color="headerTextSecondary" numberOfLines={2}>
                  {subtitle}
                </AppText>
              ) : null}
            </>
          )}
        </View>
        {actions}
      </View>
      {headerContent}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {backgroundColor: colors.headerBackground},
  bar: {minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 6},
  title: {flex: 1, paddingVertical: 4, paddingRight: 4},
}));
