import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {Touchable} from '@/shared/ui/Touchable';

interface DrawerEntryProps {
  icon: LucideIcon;
  label: string;
  isCurrent: boolean;
  onPress: () => void;
}

export function DrawerEntry({
  icon: Icon,
  label,
  isCurrent,
  onPress,
}: DrawerEntryProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role="menuitem"
      onPress={onPress}
      style={[styles.entry, isCurrent && styles.current]}>
      <Icon size={22} color={isCurrent ? colors.primary : colors.textSecondary} />
      <AppText variant="rowTitle" color={isCurrent ? 'primary' : 'textPrimary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  entry: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: 18,
  },
  current: {backgroundColor: colors.primaryContainer},
}));
