import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '@/shared/theme/palettes';
import {useColors} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/display/Card';

/** Three tiles share a row, which leaves no room for larger text. */
const MAX_FONT_SCALE = 1.15;

interface ReadingTileProps {
  icon: LucideIcon;
  label: string;
  /** Null is shown as a dash. */
  value: string | null;
  tone?: Tone;
}

export function ReadingTile({icon: Icon, label, value, tone}: ReadingTileProps): ReactElement {
  const colors = useColors();
  return (
    <Card variant="list" style={styles.tile}>
      <View style={styles.label}>
        <Icon size={15} color={colors.textSecondary} />
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </AppText>
      </View>
      <AppText variant="screenTitle" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {value ?? '–'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: 2, paddingHorizontal: 10},
  label: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
