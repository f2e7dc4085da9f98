import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  /** Marks the segment with a red dot, and is read after its label. */
  errorLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={
              segment.errorLabel ? `${segment.label}, ${segment.errorLabel}` : segment.label
            }
            onPress={() => onChange(segment.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}>
                {segment.label}
              </AppText>
              {segment.errorLabel ? <View style={styles.errorDot} /> : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: 14,
    backgroundColor: colors.surfaceVariant,
  },
  target: {flex: 1, paddingVertical: 4},
  segment: {minHeight: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 10},
  selected: {backgroundColor: colors.selectedSegment, boxShadow: colors.cardShadow},
  errorDot: {
    position: 'absolute',
    top: 3,
    right: 3,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.tones.danger.chart,
  },
}));
