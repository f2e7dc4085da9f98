import {useEffect, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {applyFieldErrors} from '@/shared/forms/applyFieldErrors';
import type {BookingFormValues} from './formValues';

export const STEPS = ['customer', 'addresses', 'items', 'review'] as const;

export type Step = (typeof STEPS)[number];

const STEP_FIELDS: Record<Step, (keyof BookingFormValues)[]> = {
  customer: ['kind', 'customerId'],
  addresses: [
    'useWarehouse',
    'pickupAddress',
    'dropoffAddress',
    'notes',
    'contactName',
    'contactPhone',
  ],
  items: ['jobType', 'items', 'shippingLabel', 'paymentType', 'amount', 'codAmount'],
  review: ['deliveryDate', 'windowStart', 'windowEnd'],
};

export interface FormSteps {
  step: Step;
  previousStep: Step | undefined;
  nextStep: Step | undefined;
  /** Going forward stops at the first step that has an invalid field. */
  openStep: (step: Step) => Promise<void>;
  /** Opens `step` from the review, which is then the next step. */
  editStep: (step: Step) => void;
  /** Returns true if every step is valid, and otherwise opens the first invalid one. */
  validateSteps: () => Promise<boolean>;
  /** Shows the server's field errors and opens the first step that has one. Returns false if none. */
  showFieldErrors: (error: unknown) => boolean;
}

export function useFormSteps(form: UseFormReturn<BookingFormValues>, initialStep: Step): FormSteps {
  const [{step, returnsToReview}, setPosition] = useState({
    step: initialStep,
    returnsToReview: false,
  });
  const stepIndex = STEPS.indexOf(step);

  // React Hook Form revalidates by itself only after a submit, and a step is not one.
  useEffect(() => {
    const subscription = form.watch((_values, {name}) => {
      if (name && form.getFieldState(name).invalid) {
        void form.trigger(name);
      }
    });
    return () => subscription.unsubscribe();
  }, [form]);

  function showStep(targetStep: Step): void {
    if (targetStep !== step) {
      Keyboard.dismiss();
      setPosition({step: targetStep, returnsToReview: false});
    }
  }

  function editStep(targetStep: Step): void {
    setPosition({step: targetStep, returnsToReview: targetStep !== 'review'});
  }

  async function validateSteps(checkedSteps: readonly Step[] = STEPS): Promise<boolean> {
    for (const checkedStep of checkedSteps) {
      if (!(await form.trigger(STEP_FIELDS[checkedStep], {shouldFocus: true}))) {
        showStep(checkedStep);
        return false;
      }
    }
    return true;
  }

  async function openStep(targetStep: Step): Promise<void> {
    if (await validateSteps(STEPS.slice(stepIndex, STEPS.indexOf(targetStep)))) {
      showStep(targetStep);
    }
  }

  function showFieldErrors(error: unknown): boolean {
    const invalidFields = applyFieldErrors(form, error).map(path => path.split('.')[0]);
    const invalidStep = STEPS.find(candidate =>
      STEP_FIELDS[candidate].some(field => invalidFields.includes(field)),
    );
    if (invalidStep) {
      editStep(invalidStep);
    }
    return invalidStep !== undefined;
  }

  return {
    step,
    previousStep: STEPS[stepIndex - 1],
    nextStep: returnsToReview ? 'review' : STEPS[stepIndex + 1],
    openStep,
    editStep,
    validateSteps,
    showFieldErrors,
  };
}
