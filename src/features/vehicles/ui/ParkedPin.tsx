import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '@/shared/theme/useTheme';

export function ParkedPin(): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.target}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {padding: 15},
  dot: {
    width: 14,
    height: 14,
    borderWidth: 3,
    borderRadius: 7,
    borderColor: colors.primary,
    backgroundColor: colors.cardBackground,
  },
}));
