import {useCallback, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import Sortable, {type SortableGridRenderItem} from 'react-native-sortables';
import {useRouteSmsStatuses} from '@/entities/sms/useRouteSmsStatuses';
import type {RouteStop} from '@/shared/api/generated/api.schemas';
import {useBottomInset} from '@/shared/ui/layout/useBottomInset';
import {sortStops} from '../model/stopOrder';
import {useMountedStops} from '../model/useMountedStops';
import type {RouteEditor} from '../model/useRouteEditor';
import {LIST_HEADER_ID, type StopScrolling} from '../model/useStopScrolling';
import {StopListHeader} from './StopListHeader';
import {StopRow} from './StopRow';

const DRAG_ACTIVATION_DELAY_MS = 60;

interface StopListProps {
  editor: RouteEditor;
  scrolling: StopScrolling;
}

export function StopList({editor, scrolling}: StopListProps): ReactElement {
  const {route, stops, edits, openStopMenu} = editor;
  const {selectedIds, toggleStop} = editor.selection;
  const {scrollViewRef, setRowHeight} = scrolling;
  const focusedStopId = editor.focusedStop?.id;
  const smsByStopId = useRouteSmsStatuses(route.id);
  const paddingBottom = useBottomInset() + 8;
  const mountedStops = useMountedStops(stops);

  const renderStop = useCallback<SortableGridRenderItem<RouteStop>>(
    ({item: stop}) => (
      <StopRow
        stop={stop}
        sms={smsByStopId.get(stop.id)}
        isFocused={stop.id === focusedStopId}
        isSelected={selectedIds?.includes(stop.id)}
        edits={edits}
        onPress={selectedIds ? toggleStop : openStopMenu}
        onLongPress={toggleStop}
        onHeightChange={setRowHeight}
      />
    ),
    [smsByStopId, focusedStopId, selectedIds, edits, toggleStop, openStopMenu, setRowHeight],
  );

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      onLayout={scrolling.restoreAnchor}
      onContentSizeChange={scrolling.restoreAnchor}
      style={styles.list}
      contentContainerStyle={{paddingBottom}}>
      <View onLayout={event => setRowHeight(LIST_HEADER_ID, event.nativeEvent.layout.height)}>
        <StopListHeader route={route} isSaving={editor.pendingTypes.length > 0} />
      </View>
      <Sortable.Grid
        customHandle
        data={mountedStops}
        renderItem={renderStop}
        scrollableRef={scrollViewRef}
        overDrag="vertical"
        dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        onDragEnd={({fromIndex, toIndex, indexToKey}) => {
          if (fromIndex !== toIndex) {
            void edits.reorderStops(sortStops(stops, indexToKey).map(stop => stop.id));
          }
        }}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {marginTop: 4},
});
