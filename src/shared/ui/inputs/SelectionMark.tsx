import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';

/** Decorative: the row around it has the radio or checkbox role. */
export function SelectionMark({isSelected}: {isSelected: boolean}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Check size={15} strokeWidth={2.5} color={colors.onPrimary} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 12,
    borderColor: colors.controlOutline,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
