import {Portal} from '@gorhom/portal';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useId, useState, type ReactElement} from 'react';
import {useAndroidBack} from '@/shared/lib/useAndroidBack';
import {SHEET_ANIMATION, SheetPanel, type SheetProps} from './SheetPanel';

export type {SheetProps};

/** A modal sheet that fits its content. The content is mounted afresh each time the sheet opens. */
export function Sheet(props: SheetProps): ReactElement | null {
  // A sheet is drawn above every screen, so it hides while its own is covered, as after a notification tap.
  const isVisible = useIsFocused() && props.isVisible;
  // The portal host renders every open sheet in one list, so each needs its own key.
  const sheetId = useId();
  // Zero while unmounted. A sheet that is reopened while closing gets a new key.
  const [presentationKey, setPresentationKey] = useState(0);
  useAndroidBack(isVisible, props.onClose);

  useEffect(() => {
    if (isVisible) {
      setPresentationKey(key => key + 1);
      return;
    }
    const timer = setTimeout(() => setPresentationKey(0), SHEET_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isVisible]);

  if (presentationKey === 0) {
    return null;
  }
  return (
    <Portal>
      <SheetPanel key={`${sheetId}-${presentationKey}`} {...props} isVisible={isVisible} />
    </Portal>
  );
}
