import {useBottomSheet} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSheetStyles} from '@/shared/ui/sheets/useSheetStyles';
import {Touchable} from '@/shared/ui/Touchable';

export const SNAP_INDEXES = {half: 1, full: 2};

/** A tap switches between half and full height, for users who cannot drag. */
export function StopPanelHandle(): ReactElement {
  const {t} = useTranslation('routes');
  const sheetStyles = useSheetStyles();
  const {animatedIndex, snapToIndex} = useBottomSheet();

  function toggleHeight(): void {
    const isHalfHeight = Math.round(animatedIndex.get()) === SNAP_INDEXES.half;
    snapToIndex(isHalfHeight ? SNAP_INDEXES.full : SNAP_INDEXES.half);
  }

  return (
    <Touchable aria-label={t('editor.resizeList')} onPress={toggleHeight} style={styles.handle}>
      <View style={[sheetStyles.handleIndicator, styles.indicator]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {height: 24, alignItems: 'center', justifyContent: 'center'},
  indicator: {borderRadius: 3},
});
