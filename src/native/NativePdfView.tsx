import type {ReactElement} from 'react';
import {View} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '@/shared/services/PdfView';
import {createThemedStyles} from '@/shared/theme/useTheme';

export function NativePdfView({uri, accessibilityLabel, onError}: PdfViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="document" aria-label={accessibilityLabel} style={styles.document}>
      <Pdf source={{uri}} trustAllCerts={false} onError={onError} style={styles.document} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  document: {flex: 1, backgroundColor: colors.surfaceVariant},
}));
