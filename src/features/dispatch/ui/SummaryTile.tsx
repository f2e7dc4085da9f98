import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/display/Card';

interface SummaryTileProps {
  label: string;
  value: string;
  caption: string;
  onPress: () => void;
}

export function SummaryTile({label, value, caption, onPress}: SummaryTileProps): ReactElement {
  return (
    <Card
      variant="list"
      aria-label={`${label}, ${value}, ${caption}`}
      onPress={onPress}
      style={styles.tile}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="metric">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, paddingHorizontal: 12, paddingVertical: 10},
});
