import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '@/shared/theme/palettes';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

interface TextButtonProps {
  label: string;
  accessibilityLabel?: string;
  tone?: Tone;
  onPress: () => void;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  tone = 'primary',
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <AppText variant="caption" weight="bold" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the 44-point target from enlarging the row around it.
  button: {
    minWidth: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -12,
    marginHorizontal: -8,
    paddingHorizontal: 8,
  },
});
