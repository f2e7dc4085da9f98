import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {Button} from '@/shared/ui/buttons/Button';
import {Card} from '@/shared/ui/display/Card';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {Touchable} from '@/shared/ui/Touchable';
import type {BookingLink} from '../model/rowLinks';
import {useOpenBookings} from '../model/useOpenBookings';
import {TableRow} from './TableRow';

const PAGE_ROW_COUNT = 31;
const HEADER_CHARACTER_WIDTH = 6.5;
const CELL_CHARACTER_WIDTH = 7.6;
const COLUMN_GAP = 9;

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

/** A table whose rows open their bookings. It scrolls sideways only if its columns do not fit. */
export function ReportTable<Values, Row extends Values & {key: string}>({
  labelTitle,
  columns,
  rows,
  totals,
  isTotalHidden,
  getLink,
}: ReportTableProps<Values, Row>): ReactElement {
  const {t} = useTranslation('reports');
  const {fontScale} = useWindowDimensions();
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
        />
      </Touchable>
    );
  }

  return (
    <Card variant="rows">
      <ScrollView
        horizontal
        persistentScrollbar
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.table}>
        <DividedRows>
          <TableRow
            kind="header"
            label={labelTitle}
            cells={columns.map(column => column.title)}
            columnWidths={columnWidths}
          />
          {visibleRows.map(renderRow)}
          {!isTotalHidden && (
            <TableRow
              kind="total"
              label={t('total')}
              cells={columns.map(column => column.format(totals))}
              columnWidths={columnWidths}
            />
          )}
        </DividedRows>
      </ScrollView>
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
  table: {flexGrow: 1, flexDirection: 'column'},
  more: {marginBottom: 12},
});
