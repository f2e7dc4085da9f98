import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';

/** A labelled value that a long press copies. */
export function SelectableValue({label, value}: {label: string; value: string}): ReactElement {
  return (
    <View style={useStyles().box}>
      <AppText variant="footnote" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable variant="label">
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 14,
    backgroundColor: colors.surfaceVariant,
  },
}));
