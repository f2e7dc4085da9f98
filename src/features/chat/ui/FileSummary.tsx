import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {AppText} from '@/shared/ui/AppText';
import {formatFileSize} from '../model/chatFormat';
import type {BubbleColors} from '../model/useBubbleColors';

interface FileSummaryProps {
  name: string;
  byteCount: number;
  colors: BubbleColors;
  thumbnailUri?: string;
  isLoading?: boolean;
}

export function FileSummary({
  name,
  byteCount,
  colors,
  thumbnailUri,
  isLoading,
}: FileSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={[styles.tile, {backgroundColor: colors.tile}]}>
        {isLoading ? (
          <ActivityIndicator color={colors.text} />
        ) : (
          <FileText size={20} color={colors.text} />
        )}
        {thumbnailUri ? (
          <Image source={{uri: thumbnailUri}} style={StyleSheet.absoluteFill} />
        ) : null}
      </View>
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2} style={{color: colors.text}}>
          {name}
        </AppText>
        <AppText variant="caption" style={{color: colors.detail}}>
          {formatFileSize(byteCount)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 10},
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 12,
  },
  text: {flexShrink: 1},
});
