import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '@/shared/theme/palettes';
import {useColors} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';

/** A status, as text and colour. */
export function Pill({label, tone}: {label: string; tone: Tone}): ReactElement {
  const {fill} = useColors().tones[tone];
  return (
    <View style={[styles.pill, {backgroundColor: fill}]}>
      <AppText variant="footnote" weight="medium" tone={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {minHeight: 24, justifyContent: 'center', paddingHorizontal: 10, borderRadius: 999},
});
