import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/shared/ui/AppText';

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
}

export function TableRow({kind, label, caption, cells, columnWidths}: TableRowProps): ReactElement {
  const textProps = TEXT_PROPS[kind];
  return (
    <View style={styles.row}>
      <View style={styles.label}>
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
  label: {flexGrow: 4, width: 82},
  cell: {flexGrow: 1, textAlign: 'right'},
});
