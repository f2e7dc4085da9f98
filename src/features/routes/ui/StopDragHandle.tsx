import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Sortable from 'react-native-sortables';
import type {RouteStop} from '@/shared/api/generated/api.schemas';
import {useColors} from '@/shared/theme/useTheme';
import {getStopTitle} from '../model/describeStop';

/** A finished stop has no grip, and keeps its index while others are dragged. */
export function StopDragHandle({stop}: {stop: RouteStop}): ReactElement {
  const {t} = useTranslation('routes');
  const colors = useColors();
  return (
    <Sortable.Handle mode={stop.isFinished ? 'fixed-order' : 'draggable'} style={styles.handle}>
      {!stop.isFinished && (
        <View
          role="img"
          aria-label={t('stop.drag', {name: getStopTitle(stop)})}
          style={styles.grip}>
          <GripVertical size={20} color={colors.textSecondary} />
        </View>
      )}
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {width: 44},
  grip: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
