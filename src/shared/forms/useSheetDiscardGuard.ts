import {useState} from 'react';
import type {SheetProps} from '../ui/sheets/Sheet';
import {confirmDiscard} from './confirmDiscard';

type SheetControls = Pick<SheetProps, 'isVisible' | 'onClose'>;

/** Asks when a sheet is dismissed while `hasChanges`, and opens it again if the user keeps editing. */
export function useSheetDiscardGuard(
  {isVisible, onClose}: SheetControls,
  hasChanges: boolean,
): SheetControls {
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmClosing(): Promise<void> {
    setIsConfirming(true);
    if (await confirmDiscard()) {
      onClose();
    }
    setIsConfirming(false);
  }

  return {
    isVisible: isVisible && !isConfirming,
    onClose: hasChanges ? () => void confirmClosing() : onClose,
  };
}
