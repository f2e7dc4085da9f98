import {i18n} from '../i18n/i18n';
import {requestConfirmation} from '../ui/sheets/confirmationStore';

/** Resolves to true if the user gives up what they have entered. */
export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    isDestructive: true,
  });
}
