import {yupResolver} from '@hookform/resolvers/yup';
import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {isFinalStatus} from '@/entities/booking/bookingStatus';
import {useCustomer} from '@/entities/customer/useCustomer';
import type {Booking, Customer, Quote} from '@/shared/api/generated/api.schemas';
import {useDiscardGuard} from '@/shared/forms/useDiscardGuard';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {showErrorToast, showToast} from '@/shared/ui/feedback/toastStore';
import {bookingFormSchema} from './formSchema';
import type {BookingFormValues} from './formValues';
import {useEditedBooking} from './useEditedBooking';
import {useFormSteps, type FormSteps, type Step} from './useFormSteps';
import {useNewCustomer, type NewCustomerForm} from './useNewCustomer';
import {useQuote} from './useQuote';
import {useSaveBooking, type SavedBooking} from './useSaveBooking';

const resolveValues = yupResolver(bookingFormSchema);

export interface BookingFormOptions {
  initialValues: BookingFormValues;
  initialStep: Step;
  /** Absent for a new booking. */
  editedBooking?: Booking;
}

export interface BookingFormModel extends Omit<FormSteps, 'openStep'> {
  form: UseFormReturn<BookingFormValues>;
  booking: Booking | undefined;
  customerQuery: UseQueryResult<Customer>;
  isBusiness: boolean;
  newCustomer: NewCustomerForm;
  quoteQuery: UseQueryResult<Quote>;
  isSaving: boolean;
  /** A failure that no field shows. */
  error: Error | null;
  openStep: (step: Step) => void;
  saveBooking: () => void;
  reloadForm: () => void;
}

export function useBookingForm(options: BookingFormOptions): BookingFormModel {
  const {t} = useTranslation(['bookingForm', 'common']);
  const navigation = useAppNavigation();
  // The context depends on the form's own customerId, so it cannot be passed to useForm directly.
  const validationContext = useRef({isBusiness: false});
  const form = useForm<BookingFormValues>({
    defaultValues: options.initialValues,
    resolver: (values, _context, resolverOptions) =>
      resolveValues(values, validationContext.current, resolverOptions),
  });
  const steps = useFormSteps(form, options.initialStep);
  const {booking, reloadBooking} = useEditedBooking(form, options.editedBooking);
  const isFinal = booking !== undefined && isFinalStatus(booking.status);
  const customerQuery = useCustomer(useWatch({control: form.control, name: 'customerId'}));
  const isBusiness = (customerQuery.data ?? booking?.customer)?.isBusiness ?? false;
  const newCustomer = useNewCustomer();
  const quoteQuery = useQuote(form.getValues(), {
    bookingId: booking?.id,
    isEnabled: steps.step === 'review' && !isFinal,
  });
  const saving = useSaveBooking(booking, quoteQuery.data);
  const {allowLeaving} = useDiscardGuard(form.formState.isDirty || newCustomer.hasChanges);

  useEffect(() => {
    validationContext.current = {isBusiness};
  }, [isBusiness]);

  const showQuoteErrors = useEffectEvent(steps.showFieldErrors);
  useEffect(() => {
    showQuoteErrors(quoteQuery.error);
  }, [quoteQuery.error]);

  function openStep(step: Step): void {
    if (!newCustomer.isOpen) {
      void steps.openStep(step);
      return;
    }
    newCustomer.saveCustomer(customer => {
      form.setValue('customerId', customer.id, {shouldDirty: true});
      void steps.openStep('addresses');
    });
  }

  function openDetail({id, ref, wasRemovedFromRoute}: SavedBooking): void {
    showToast(t(wasRemovedFromRoute ? 'savedOffRoute' : 'saved', {ref}));
    allowLeaving();
    if (booking) {
      navigation.popTo('BookingDetail', {bookingId: id});
    } else {
      navigation.replace('BookingDetail', {bookingId: id});
    }
  }

  async function saveBooking(): Promise<void> {
    const isValid = await (isFinal ? form.trigger(['amount', 'notes']) : steps.validateSteps());
    if (isValid) {
      saving.mutate(form.getValues(), {
        onSuccess: openDetail,
        onError: error => steps.showFieldErrors(error) && saving.reset(),
      });
    }
  }

  async function reloadForm(): Promise<void> {
    await reloadBooking();
    saving.reset();
    showToast(t('common:reloaded'));
  }

  return {
    ...steps,
    form,
    booking,
    customerQuery,
    isBusiness,
    newCustomer,
    quoteQuery,
    isSaving: saving.isPending || newCustomer.isSaving,
    error: newCustomer.error ?? saving.error,
    openStep,
    saveBooking: () => void saveBooking(),
    reloadForm: () => void reloadForm().catch(showErrorToast),
  };
}
