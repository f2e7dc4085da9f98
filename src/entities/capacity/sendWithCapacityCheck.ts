import {getProblemExtensions} from '@/shared/api/ApiError';
import type {CapacityProblem} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {requestConfirmation} from '@/shared/ui/sheets/confirmationStore';
import {describeOverloads} from './describeOverloads';

/**
 * Sends a request that can answer `capacity_exceeded`, and resends it with the override once the
 * user confirms. Resolves to null if the user declines.
 */
export async function sendWithCapacityCheck<Result>(
  sendRequest: (overrideCapacity: boolean) => Promise<Result>,
  confirmLabel: string = i18n.t('bookings:capacity.override'),
): Promise<Result | null> {
  try {
    return await sendRequest(false);
  } catch (error) {
    const problem = getProblemExtensions<CapacityProblem>(error, 'capacity_exceeded');
    if (!problem) {
      throw error;
    }
    const isConfirmed = await requestConfirmation({
      title: i18n.t('bookings:capacity.title'),
      message: describeOverloads(problem.overloads),
      confirmLabel,
    });
    return isConfirmed ? sendRequest(true) : null;
  }
}
