import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '@/shared/lib/numbers';
import {formatShare} from '../model/formatFigure';
import type {BookingLink} from '../model/rowLinks';
import {ReportTable} from './ReportTable';

interface ShareTableProps {
  labelTitle: string;
  rows: (BookingLink & {value: number})[];
}

/** A table of booking counts, each with its share of their sum. */
export function ShareTable({labelTitle, rows}: ShareTableProps): ReactElement {
  const {t} = useTranslation('reports');
  const total = sumBy(rows, row => row.value);
  return (
    <ReportTable
      labelTitle={labelTitle}
      rows={rows.map(row => ({...row, key: row.label}))}
      totals={{value: total}}
      columns={[
        {title: t('bookingCount'), format: ({value}) => formatNumber(value)},
        {title: t('share'), format: ({value}) => formatShare(value, total)},
      ]}
      getLink={row => row}
    />
  );
}
