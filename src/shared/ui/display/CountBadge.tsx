import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({count}: {count: number}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="footnote" weight="bold" allowFontScaling={false} style={styles.count}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: 10,
    backgroundColor: colors.badge,
  },
  count: {color: colors.onBadge},
}));
