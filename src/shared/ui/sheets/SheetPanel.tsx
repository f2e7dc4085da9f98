import BottomSheet, {BottomSheetView} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {hideToast} from '../feedback/toastStore';
import {IsInSheetContext} from './IsInSheetContext';
import {SheetBackdrop} from './SheetBackdrop';
import {SheetHeader, type SheetHeaderProps} from './SheetHeader';
import {useSheetStyles} from './useSheetStyles';

const TOP_CLEARANCE = 72;
export const SHEET_ANIMATION = {duration: 220};

export interface SheetProps extends SheetHeaderProps {
  isVisible: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
  /** Stays above the scrolling content, such as a SearchField. */
  toolbar?: ReactNode;
  /** Stays below the scrolling content: the main action. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** One presentation of a Sheet: it opens when mounted, and closes when `isVisible` turns false. */
export function SheetPanel({
  isVisible,
  onClose,
  toolbar,
  footer,
  children,
  ...headerProps
}: SheetProps): ReactElement {
  const sheetStyles = useSheetStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const maxHeight = useWindowDimensions().height - insets.top - TOP_CLEARANCE - keyboardHeight;
  const [height, setHeight] = useState(0);
  const bottomSheet = useRef<BottomSheet>(null);

  // An earlier toast would cover the sheet's content.
  useEffect(hideToast, []);

  useEffect(() => {
    Keyboard.dismiss();
    if (!isVisible) {
      bottomSheet.current?.forceClose();
    }
  }, [isVisible]);

  return (
    <BottomSheet
      ref={bottomSheet}
      onClose={() => isVisible && onClose()}
      enablePanDownToClose
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      // At full height, a drag on the content scrolls it instead.
      enableContentPanningGesture={Math.ceil(height) < maxHeight}
      animationConfigs={SHEET_ANIMATION}
      backdropComponent={SheetBackdrop}
      backgroundStyle={sheetStyles.background}
      handleIndicatorStyle={sheetStyles.handleIndicator}>
      <BottomSheetView>
        <IsInSheetContext value>
          <View
            role="dialog"
            aria-modal={isVisible}
            aria-hidden={!isVisible}
            aria-label={headerProps.title}
            onAccessibilityEscape={onClose}
            onLayout={event => setHeight(event.nativeEvent.layout.height)}
            style={[styles.sheet, {maxHeight, paddingBottom: insets.bottom + 16}]}>
            <View style={styles.section}>
              <SheetHeader {...headerProps} />
              {toolbar}
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.section, styles.content]}>
              {children}
            </ScrollView>
            {footer ? <View style={styles.section}>{footer}</View> : null}
          </View>
        </IsInSheetContext>
      </BottomSheetView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {gap: 8},
  section: {gap: 12, paddingHorizontal: 16},
  content: {paddingVertical: 6},
});
