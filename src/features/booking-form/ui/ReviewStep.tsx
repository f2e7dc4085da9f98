import type {ReactElement} from 'react';
import {toBookingFields} from '../model/requestBodies';
import type {BookingFormModel} from '../model/useBookingForm';
import {PriceCard} from './PriceCard';
import {ScheduleCard} from './ScheduleCard';
import {SummaryCard} from './SummaryCard';

export function ReviewStep({model}: {model: BookingFormModel}): ReactElement {
  const {form, booking, customerQuery, isBusiness, quoteQuery, editStep} = model;
  const values = form.getValues();
  return (
    <>
      <ScheduleCard editedBooking={booking} />
      <SummaryCard
        values={values}
        customerName={(customerQuery.data ?? booking?.customer)?.name}
        isBusiness={isBusiness}
        distanceKm={quoteQuery.data?.distanceKm ?? null}
        onEdit={editStep}
      />
      <PriceCard
        quoteQuery={quoteQuery}
        fields={toBookingFields(values, quoteQuery.data?.amount ?? null)}
        previousAmount={booking?.amount}
        onEditPayment={() => editStep('items')}
      />
    </>
  );
}
