import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '@/shared/theme/useTheme';

/** Continues the header's background into the scrolling content. */
export function HeadlinePanel({children}: {children: ReactNode}): ReactElement {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: 14,
    margin: -16,
    marginBottom: 4,
    paddingHorizontal: 16,
    paddingTop: 8,
    paddingBottom: 18,
    borderBottomLeftRadius: 24,
    borderBottomRightRadius: 24,
    backgroundColor: colors.headerBackground,
  },
}));
