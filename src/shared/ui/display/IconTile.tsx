import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '@/shared/theme/palettes';
import {useColors} from '@/shared/theme/useTheme';

export function IconTile({
  icon: Icon,
  tone = 'primary',
}: {
  icon: LucideIcon;
  tone?: Tone;
}): ReactElement {
  const {fill, text} = useColors().tones[tone];
  return (
    <View style={[styles.tile, {backgroundColor: fill}]}>
      <Icon size={20} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 14},
});
