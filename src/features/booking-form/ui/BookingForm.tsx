import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {isFinalStatus} from '@/entities/booking/bookingStatus';
import {FormContent} from '@/shared/ui/layout/FormContent';
import {Screen} from '@/shared/ui/layout/Screen';
import {useBookingForm, type BookingFormOptions} from '../model/useBookingForm';
import {AddressesStep} from './AddressesStep';
import {CustomerStep} from './CustomerStep';
import {FinalBookingForm} from './FinalBookingForm';
import {ItemsStep} from './ItemsStep';
import {ReviewStep} from './ReviewStep';
import {StepFooter} from './StepFooter';
import {StepIndicator} from './StepIndicator';

export function BookingForm(options: BookingFormOptions): ReactElement {
  const {t} = useTranslation('bookingForm');
  const model = useBookingForm(options);
  const {form, booking, step, customerQuery, newCustomer} = model;

  if (booking && isFinalStatus(booking.status)) {
    return <FinalBookingForm booking={booking} model={model} />;
  }
  return (
    <FormProvider {...form}>
      <Screen
        title={t(booking ? 'editTitle' : 'newTitle')}
        subtitle={booking?.ref}
        leading="close"
        headerContent={<StepIndicator currentStep={step} onPress={model.openStep} />}
        footer={<StepFooter model={model} />}>
        <FormContent key={step} hasSuggestions={step === 'customer' || step === 'addresses'}>
          {step === 'customer' && (
            <CustomerStep customerQuery={customerQuery} newCustomer={newCustomer} />
          )}
          {step === 'addresses' && <AddressesStep />}
          {step === 'items' && <ItemsStep isBusiness={model.isBusiness} />}
          {step === 'review' && <ReviewStep model={model} />}
        </FormContent>
      </Screen>
    </FormProvider>
  );
}
