import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button with the app's pressed and disabled feedback. */
export function Touchable({style, ...pressableProps}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.5},
});
