import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenDocument} from '@/entities/document/useOpenDocument';
import {useToday} from '@/shared/lib/useToday';
import type {BookingFilters} from '@/shared/navigation/params/bookingParams';
import type {ReportName} from '@/shared/navigation/params/reportParams';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {Screen} from '@/shared/ui/layout/Screen';
import {ScrollContent} from '@/shared/ui/layout/ScrollContent';
import {formatRange, resolveRange, type DateRange, type RangeSelection} from '../model/dateRange';
import {ReportScopeContext} from '../model/useOpenBookings';
import {RangePicker} from './RangePicker';
import {ReportSkeleton} from './ReportSkeleton';

interface ReportLayoutProps<Report> {
  name: ReportName;
  getReport: (range: DateRange, options: {signal: AbortSignal}) => Promise<Report>;
  exportReport: (range: DateRange) => Promise<Blob>;
  /** Narrows every booking list that the report opens. */
  filters?: BookingFilters;
  children: (report: Report) => ReactNode;
}

/** The frame of every report: range picker, export, and the loading, empty and error states. */
export function ReportLayout<Report extends {totals: object}>({
  name,
  getReport,
  exportReport,
  filters,
  children,
}: ReportLayoutProps<Report>): ReactElement {
  const {t} = useTranslation('reports');
  const [selection, setSelection] = useState<RangeSelection>('week');
  const range = resolveRange(selection, useToday());
  const title = t(`${name}.title`);
  const openDocument = useOpenDocument();
  // A report is read when its screen gains focus and on a pull, not on every change to a booking.
  const reportQuery = useQuery({
    queryKey: ['report', name, range],
    queryFn: ({signal}) => getReport(range, {signal}),
    staleTime: 0,
    subscribed: useIsFocused(),
    meta: {isPersisted: typeof selection === 'string'},
  });

  function shareWorkbook(): void {
    openDocument.mutate({
      title,
      fileName: `${title} ${formatRange(range)}.xlsx`,
      download: () => exportReport(range),
    });
  }

  return (
    <Screen
      title={title}
      subtitle={formatRange(range)}
      dataUpdatedAt={reportQuery.dataUpdatedAt}
      actions={
        <IconButton
          icon={Share}
          label={t('export')}
          isLoading={openDocument.isPending}
          onPress={shareWorkbook}
        />
      }>
      <ScrollContent onRefresh={reportQuery.refetch}>
        <RangePicker selection={selection} onChange={setSelection} />
        <QueryView query={reportQuery} skeleton={<ReportSkeleton />}>
          {report =>
            Object.values(report.totals).some(Boolean) ? (
              <ReportScopeContext value={{title, filters: {...filters, ...range}}}>
                {children(report)}
              </ReportScopeContext>
            ) : (
              <EmptyState
                icon={ChartColumn}
                title={t(`${name}.empty`)}
                message={t('emptyMessage')}
              />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
