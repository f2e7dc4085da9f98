import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';

export function Tag({label, icon: Icon}: {label: string; icon?: LucideIcon}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.tag}>
      {Icon && <Icon size={13} color={colors.textSecondary} />}
      <AppText variant="footnote" weight="medium" color="textSecondary" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tag: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    borderRadius: 8,
    backgroundColor: colors.surfaceVariant,
  },
}));
