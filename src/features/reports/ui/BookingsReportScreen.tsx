import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStatusSeries} from '@/entities/booking-status/useStatusSeries';
import type {BookingKind, JobType, PaymentType} from '@/shared/api/generated/api.schemas';
import {exportBookingsReport, getBookingsReport} from '@/shared/api/generated/reports';
import {formatNumber} from '@/shared/lib/numbers';
import {DonutCard} from './DonutCard';
import {ReportLayout} from './ReportLayout';
import {ShareTable} from './ShareTable';

export function BookingsReportScreen(): ReactElement {
  const {t} = useTranslation(['reports', 'bookingTerms']);
  const series = useStatusSeries();
  return (
    <ReportLayout name="bookings" getReport={getBookingsReport} exportReport={exportBookingsReport}>
      {({totals, rows, jobTypes, paymentTypes, kinds}) => (
        <>
          <DonutCard
            centreValue={formatNumber(totals.bookingCount)}
            centreLabel={t('bookings.centreLabel')}
            slices={series.map(({key, label, color}) => ({
              label,
              color,
              value: rows.find(row => row.key === key)?.bookingCount ?? 0,
              filters: {status: [key]},
            }))}
          />
          <ShareTable
            labelTitle={t('bookings.jobType')}
            rows={jobTypes.map(({key, bookingCount}) => ({
              label: t(`bookingTerms:jobType.${key as JobType}`),
              value: bookingCount,
              filters: {jobType: [key as JobType]},
            }))}
          />
          <ShareTable
            labelTitle={t('bookings.paymentType')}
            rows={paymentTypes.map(({key, bookingCount}) => ({
              label: t(`bookingTerms:paymentType.${key as PaymentType}`),
              value: bookingCount,
              filters: {paymentType: [key as PaymentType]},
            }))}
          />
          <ShareTable
            labelTitle={t('bookings.kind')}
            rows={kinds.map(({key, bookingCount}) => ({
              label: t(`bookingTerms:kind.${key as BookingKind}`),
              value: bookingCount,
              filters: {kind: key as BookingKind},
            }))}
          />
        </>
      )}
    </ReportLayout>
  );
}
