import {sum} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Button} from '@/shared/ui/buttons/Button';
import {Card} from '@/shared/ui/display/Card';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {Touchable} from '@/shared/ui/Touchable';
import type {BookingLink} from '../model/rowLinks';
import {useOpenBookings} from '../model/useOpenBookings';
import {MIN_LABEL_WIDTH, TableRow} from './TableRow';

const PAGE_ROW_COUNT = 31;
const HEADER_CHARACTER_WIDTH = 6.5;
const CELL_CHARACTER_WIDTH = 7.6;
const COLUMN_GAP = 9;
/** The screen's padding, and the card's padding and border, on both sides. */
const HORIZONTAL_INSET = 66;

export interface TableColumn<Values> {
  title: string;
  format: (values: Values) => string;
}

interface ReportTableProps<Values, Row> {
  labelTitle: string;
  columns: TableColumn<NoInfer<Values>>[];
  rows: Row[];
  totals: Values;
  /** For when `rows` are a subset of what `totals` covers. */
  isTotalHidden?: boolean;
  getLink: (row: Row) => BookingLink;
}

/** A table whose rows open their bookings. Where the columns do not fit, each label moves above its cells. */
export function ReportTable<Values, Row extends Values & {key: string}>({
  labelTitle,
  columns,
  rows,
  totals,
  isTotalHidden,
  getLink,
}: ReportTableProps<Values, Row>): ReactElement {
  const {t} = useTranslation('reports');
  const {fontScale, width} = useWindowDimensions();
  const openBookings = useOpenBookings();
  const [visibleRowCount, setVisibleRowCount] = useState(PAGE_ROW_COUNT);
  const visibleRows = rows.slice(0, visibleRowCount);
  const columnWidths = columns.map(({title, format}) => {
    const cellLength = Math.max(...[totals, ...visibleRows].map(values => format(values).length));
    return (
      Math.max(title.length * HEADER_CHARACTER_WIDTH, cellLength * CELL_CHARACTER_WIDTH) *
        fontScale +
      COLUMN_GAP
    );
  });

  const isStacked = MIN_LABEL_WIDTH + sum(columnWidths) > width - HORIZONTAL_INSET;

  function renderRow(row: Row): ReactElement {
    const link = getLink(row);
    const description = [
      link.label,
      ...columns.map(column => `${column.title} ${column.format(row)}`),
    ].join(', ');
    return (
      <Touchable key={row.key} aria-label={description} onPress={() => openBookings(link)}>
        <TableRow
          kind="body"
          label={link.label}
          caption={link.caption}
          cells={columns.map(column => column.format(row))}
          columnWidths={columnWidths}
          isStacked={isStacked}
        />
      </Touchable>
    );
  }

  return (
    <Card variant="rows">
      <DividedRows>
        <TableRow
          kind="header"
          label={labelTitle}
          cells={columns.map(column => column.title)}
          columnWidths={columnWidths}
          isStacked={isStacked}
        />
        {visibleRows.map(renderRow)}
        {!isTotalHidden && (
          <TableRow
            kind="total"
            label={t('total')}
            cells={columns.map(column => column.format(totals))}
            columnWidths={columnWidths}
            isStacked={isStacked}
          />
        )}
      </DividedRows>

      {rows.length > visibleRowCount && (
        <Button
          isCompact
          variant="secondary"
          label={t('showMore')}
          onPress={() => setVisibleRowCount(visibleRowCount * 2)}
          style={styles.more}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  more: {marginBottom: 12},
});
