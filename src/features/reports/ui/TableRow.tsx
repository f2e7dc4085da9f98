import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/shared/ui/AppText';

export const MIN_LABEL_WIDTH = 82;
const TEXT_PROPS = {
  header: {variant: 'caption', weight: 'medium', color: 'textSecondary'},
  body: {variant: 'label', weight: 'regular'},
  total: {variant: 'label', weight: 'bold'},
} as const;

interface TableRowProps {
  kind: keyof typeof TEXT_PROPS;
  label: string;
  caption?: string;
  cells: string[];
  columnWidths: number[];
  /** Puts the label on its own line, above the cells. */
  isStacked: boolean;
}

export function TableRow({
  kind,
  label,
  caption,
  cells,
  columnWidths,
  isStacked,
}: TableRowProps): ReactElement {
  const textProps = TEXT_PROPS[kind];
  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      <View style={isStacked ? styles.stackedLabel : styles.label}>
        <AppText {...textProps} weight={kind === 'total' ? 'bold' : 'medium'} numberOfLines={2}>
          {label}
        </AppText>
        {caption ? (
          <AppText variant="footnote" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </View>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          {...textProps}
          numberOfLines={1}
          style={[styles.cell, {width: columnWidths[index]}]}>
          {cell}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 44, flexDirection: 'row', alignItems: 'center', paddingVertical: 6},
  stackedRow: {flexWrap: 'wrap', rowGap: 2, paddingVertical: 8},
  label: {flexGrow: 4, width: MIN_LABEL_WIDTH},
  stackedLabel: {width: '100%'},
  cell: {flexGrow: 1, textAlign: 'right'},
});
