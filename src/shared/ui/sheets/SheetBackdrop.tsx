import {BottomSheetBackdrop, type BottomSheetBackdropProps} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

export function SheetBackdrop(backdropProps: BottomSheetBackdropProps): ReactElement {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('actions.dismiss')}
      accessibilityHint={t('actions.close')}
    />
  );
}
