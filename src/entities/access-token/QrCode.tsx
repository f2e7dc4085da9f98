import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {encode} from 'uqr';
import {palettes} from '@/shared/theme/palettes';

const SIZE = 208;
const QUIET_ZONE_MODULE_COUNT = 4;

function toSvgPath(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

/** Dark on light in both themes, because some scanners cannot read an inverted code. */
export function QrCode({text, label}: {text: string; label: string}): ReactElement {
  const {data, size} = useMemo(() => encode(text, {border: QUIET_ZONE_MODULE_COUNT}), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={toSvgPath(data)} fill={palettes.light.textPrimary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderWidth: 1,
    borderRadius: 16,
    borderColor: palettes.light.outline,
    backgroundColor: palettes.light.cardBackground,
  },
});
