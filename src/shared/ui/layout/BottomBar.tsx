import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '@/shared/theme/useTheme';

/** The tab bar, or a toolbar that takes its place. Its children are BottomBarItems. */
export function BottomBar({
  role,
  children,
}: {
  role: 'tablist' | 'toolbar';
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View role={role} style={[styles.bar, {paddingBottom: bottom}]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
}));
