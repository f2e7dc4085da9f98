import type {BottomSheetModal} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState, type RefObject} from 'react';
import {Keyboard} from 'react-native';
import {useAndroidBack} from '@/shared/lib/useAndroidBack';

interface SheetPresentation {
  modalRef: RefObject<BottomSheetModal | null>;
  handleDismiss: () => void;
}

/** Drives the imperative modal from `isVisible`. A sheet that is reopened while closing finishes closing first. */
export function useSheetPresentation(isVisible: boolean, onClose: () => void): SheetPresentation {
  const modalRef = useRef<BottomSheetModal>(null);
  const phase = useRef<'closed' | 'open' | 'closing'>('closed');
  const [dismissalCount, setDismissalCount] = useState(0);
  useAndroidBack(isVisible, onClose);

  useEffect(() => {
    if (isVisible && phase.current === 'closed') {
      phase.current = 'open';
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (!isVisible && phase.current === 'open') {
      phase.current = 'closing';
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
  }, [isVisible, dismissalCount]);

  function handleDismiss(): void {
    const isDismissedByUser = phase.current === 'open';
    phase.current = 'closed';
    if (isDismissedByUser) {
      onClose();
    }
    setDismissalCount(count => count + 1);
  }

  return {modalRef, handleDismiss};
}
