import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {SkeletonBlock} from '@/shared/ui/feedback/SkeletonBlock';
import {useSheetStyles} from '@/shared/ui/sheets/useSheetStyles';
import {PANEL_HEIGHT_PERCENT} from './StopPanel';

export function RouteEditorSkeleton(): ReactElement {
  const styles = useStyles();
  const sheetStyles = useSheetStyles();
  return (
    <View style={styles.map}>
      <View style={[sheetStyles.background, styles.panel]}>
        <SkeletonBlock height={44} radius={12} />
        <RowsSkeleton variant="rows" rowCount={6} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  map: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.surfaceVariant},
  panel: {height: `${PANEL_HEIGHT_PERCENT}%`, gap: 4, paddingHorizontal: 16, paddingTop: 28},
}));
