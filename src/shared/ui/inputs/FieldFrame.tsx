import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '../AppText';

export interface FieldFrameProps {
  label: string;
  /** Leaves the label to screen readers, where a heading already names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** Places a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: FieldFrameProps & {children: ReactNode}): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      {!isLabelHidden && (
        <AppText variant="caption" weight="medium" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText role="alert" variant="caption" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: 6},
});
