import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '@/shared/theme/palettes';
import {AppText} from '../AppText';
import {IconTile} from '../display/IconTile';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  iconTone?: Tone;
}

export function SheetHeader({title, subtitle, icon, iconTone}: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconTile icon={icon} tone={iconTone} />
      <View style={styles.text}>
        <AppText role="heading" variant="screenTitle" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1},
});
