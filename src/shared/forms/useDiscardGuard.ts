import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {requestConfirmation} from '../ui/sheets/confirmationStore';

/** Asks before leaving the screen while `hasChanges`. Call `allowLeaving` before navigating after a save. */
export function useDiscardGuard(hasChanges: boolean): {allowLeaving: () => void} {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  async function confirmLeaving(): Promise<boolean> {
    return (
      isLeavingAllowed.current ||
      requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      })
    );
  }

  usePreventRemove(hasChanges, ({data}) => {
    void confirmLeaving().then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
