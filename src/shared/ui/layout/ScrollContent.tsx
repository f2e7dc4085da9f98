import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useBottomInset} from './useBottomInset';
import {useRefreshControl} from './useRefreshControl';

interface ScrollContentProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A screen's scrolling stack of cards. */
export function ScrollContent({onRefresh, children}: ScrollContentProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + 16;
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {paddingBottom}]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: 12, padding: 16},
});
