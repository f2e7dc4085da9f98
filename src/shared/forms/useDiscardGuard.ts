import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {confirmDiscard} from './confirmDiscard';

/** Asks before leaving the screen while `hasChanges`. Call `allowLeaving` before navigating after a save. */
export function useDiscardGuard(hasChanges: boolean): {allowLeaving: () => void} {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  async function confirmLeaving(): Promise<boolean> {
    return isLeavingAllowed.current || confirmDiscard();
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
