import {BottomSheetModal, BottomSheetView} from '@gorhom/bottom-sheet';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IsInSheetContext} from './IsInSheetContext';
import {SheetBackdrop} from './SheetBackdrop';
import {SheetHeader, type SheetHeaderProps} from './SheetHeader';
import {useSheetPresentation} from './useSheetPresentation';
import {useSheetStyles} from './useSheetStyles';

const TOP_CLEARANCE = 72;
const ANIMATION_CONFIG = {duration: 220};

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

/** A modal sheet that fits its content. The content is mounted only while the sheet is on screen. */
export function Sheet({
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
  const {modalRef, handleDismiss} = useSheetPresentation(isVisible, onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      // At full height, a drag on the content scrolls it instead.
      enableContentPanningGesture={Math.ceil(height) < maxHeight}
      animationConfigs={ANIMATION_CONFIG}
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
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  sheet: {gap: 8},
  section: {gap: 12, paddingHorizontal: 16},
  content: {paddingVertical: 6},
});
