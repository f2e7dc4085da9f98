import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type AccessibilityActionEvent} from 'react-native';
import {SmsStatusLabel} from '@/entities/sms/SmsStatusLabel';
import type {RouteStop, SmsLog} from '@/shared/api/generated/api.schemas';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {SelectionMark} from '@/shared/ui/inputs/SelectionMark';
import {MapPin} from '@/shared/ui/map/MapPin';
import {Touchable} from '@/shared/ui/Touchable';
import {getStopSubtitle, getStopTitle, getStopTone} from '../model/describeStop';
import type {StopEdits} from '../model/useStopEdits';
import {MissingEndNotice} from './MissingEndNotice';
import {StopDragHandle} from './StopDragHandle';
import {StopTime} from './StopTime';

interface StopRowProps {
  stop: RouteStop;
  sms: SmsLog | undefined;
  isFocused: boolean;
  /** Makes the row a checkbox. */
  isSelected: boolean | undefined;
  edits: StopEdits;
  onPress: (stop: RouteStop) => void;
  onLongPress: (stop: RouteStop) => void;
  onHeightChange: (stopId: string, height: number) => void;
}

export const StopRow = memo(function StopRow({
  stop,
  sms,
  isFocused,
  isSelected,
  edits,
  onPress,
  onLongPress,
  onHeightChange,
}: StopRowProps): ReactElement {
  const {t} = useTranslation('routes');
  const styles = useStyles();
  const isCheckbox = isSelected !== undefined;
  const moveActions = [
    {name: 'moveUp', label: t('stop.moveUp')},
    {name: 'moveDown', label: t('stop.moveDown')},
  ];

  function handleMoveAction({nativeEvent}: AccessibilityActionEvent): void {
    void edits.moveStop(stop, nativeEvent.actionName === 'moveUp' ? -1 : 1);
  }

  return (
    <View
      style={[styles.container, (isSelected ?? isFocused) && styles.highlighted]}
      onLayout={event => onHeightChange(stop.id, event.nativeEvent.layout.height)}>
      <View style={styles.row}>
        <Touchable
          role={isCheckbox ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          aria-selected={isFocused}
          accessibilityActions={stop.isFinished ? undefined : moveActions}
          onAccessibilityAction={handleMoveAction}
          onPress={() => onPress(stop)}
          onLongPress={() => onLongPress(stop)}
          style={[styles.details, isCheckbox && styles.checkbox]}>
          <MapPin label={String(stop.seq)} tone={getStopTone(stop)} />
          <View style={styles.text}>
            <AppText
              variant="rowTitle"
              color={stop.isFinished ? 'textSecondary' : 'textPrimary'}
              numberOfLines={1}>
              {getStopTitle(stop)}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {getStopSubtitle(stop)}
            </AppText>
            {sms && <SmsStatusLabel sms={sms} />}
          </View>
          <StopTime stop={stop} />
          {isCheckbox && <SelectionMark isSelected={isSelected} />}
        </Touchable>
        {!isCheckbox && <StopDragHandle stop={stop} />}
      </View>
      {stop.missingOtherEnd && !isCheckbox && (
        <MissingEndNotice
          stopKind={stop.kind}
          address={stop.missingOtherEnd}
          onAdd={() => void edits.addOtherEnd(stop)}
        />
      )}
      <View style={styles.divider} />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  container: {backgroundColor: colors.cardBackground},
  highlighted: {backgroundColor: colors.primaryContainer},
  row: {flexDirection: 'row'},
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 11,
    paddingLeft: 14,
  },
  checkbox: {paddingRight: 12},
  text: {flex: 1},
  divider: {height: 1, marginHorizontal: 16, backgroundColor: colors.outline},
}));
