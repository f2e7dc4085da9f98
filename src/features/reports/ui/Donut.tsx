import {arc, pie} from 'd3-shape';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '@/shared/ui/AppText';

const DIAMETER = 112;
const RADII = {outerRadius: DIAMETER / 2, innerRadius: DIAMETER / 2 - 14};

export interface DonutSlice {
  label: string;
  value: number;
  color: string;
}

export interface DonutProps {
  slices: DonutSlice[];
  centreValue: string;
  centreLabel: string;
}

const layOutSlices = pie<DonutSlice>()
  .value(slice => slice.value)
  .sort(null)
  .padAngle(0.03);
const drawArc = arc();

export function Donut({slices, centreValue, centreLabel}: DonutProps): ReactElement {
  return (
    <View accessible style={styles.donut}>
      <Svg
        viewBox={`${-DIAMETER / 2} ${-DIAMETER / 2} ${DIAMETER} ${DIAMETER}`}
        style={StyleSheet.absoluteFill}>
        {layOutSlices(slices.filter(slice => slice.value > 0)).map(angles => (
          <Path
            key={angles.data.label}
            d={drawArc({...angles, ...RADII}) ?? ''}
            fill={angles.data.color}
          />
        ))}
      </Svg>
      <AppText variant={centreValue.length > 5 ? 'cardTitle' : 'metric'} allowFontScaling={false}>
        {centreValue}
      </AppText>
      <AppText variant="footnote" color="textSecondary" allowFontScaling={false}>
        {centreLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: {width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center'},
});
