import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {findLastVisitedStop} from '../model/stopOrder';
import type {RouteEditor} from '../model/useRouteEditor';
import {useStopScrolling} from '../model/useStopScrolling';
import {RouteMap} from './RouteMap';
import {RouteToolbar} from './RouteToolbar';
import {StopList} from './StopList';
import {PANEL_HEIGHT_PERCENT, StopPanel} from './StopPanel';

export function RouteEditorContent({editor}: {editor: RouteEditor}): ReactElement {
  const {t} = useTranslation('routes');
  const navigation = useAppNavigation();
  const {route, stops, focusedStop} = editor;
  const scrolling = useStopScrolling(stops, (focusedStop ?? findLastVisitedStop(stops))?.id);
  const [height, setHeight] = useState(0);

  function showStop(stopId: string): void {
    editor.focusStop(stopId);
    scrolling.scrollToStop(stopId);
  }

  /** Returns false, so that the touched control still becomes the responder. */
  function handleTouchStart(): boolean {
    scrolling.clearAnchor();
    return false;
  }

  if (stops.length === 0) {
    return (
      <EmptyState
        icon={RouteIcon}
        title={t('editor.emptyTitle')}
        message={t('editor.emptyMessage')}
        action={{
          label: t('editor.addBookings'),
          icon: Plus,
          onPress: () =>
            navigation.navigate('AddRouteBookings', {routeId: route.id, date: route.date}),
        }}
      />
    );
  }
  return (
    <View
      style={styles.content}
      onStartShouldSetResponderCapture={handleTouchStart}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <RouteMap
        route={route}
        stops={stops}
        focusedStop={focusedStop}
        bottomInset={Math.round((height * PANEL_HEIGHT_PERCENT) / 100)}
        onStopPress={showStop}
      />
      <StopPanel focusedStopId={focusedStop?.id}>
        {editor.selection.selectedIds === null && <RouteToolbar editor={editor} />}
        <StopList editor={editor} scrolling={scrolling} />
      </StopPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
