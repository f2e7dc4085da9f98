import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../AppText';

interface SectionLabelProps {
  label: string;
  /** Indents the label, for use above a card instead of inside it. */
  isAboveCard?: boolean;
}

export function SectionLabel({label, isAboveCard}: SectionLabelProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="overline"
      color="textSecondary"
      style={isAboveCard && styles.aboveCard}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  aboveCard: {marginTop: 4, marginBottom: -4, marginLeft: 8},
});
