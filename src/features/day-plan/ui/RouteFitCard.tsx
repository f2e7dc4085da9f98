import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {describeOverloads} from '@/entities/capacity/describeOverloads';
import type {RouteFit} from '@/shared/api/generated/api.schemas';
import {formatDuration} from '@/shared/lib/formatDuration';
import {Avatar} from '@/shared/ui/display/Avatar';
import {Card} from '@/shared/ui/display/Card';
import {IconTile} from '@/shared/ui/display/IconTile';
import {ListRow} from '@/shared/ui/display/ListRow';
import {Pill} from '@/shared/ui/display/Pill';
import {Notice} from '@/shared/ui/feedback/Notice';
import {SelectionMark} from '@/shared/ui/inputs/SelectionMark';

interface RouteFitCardProps {
  fit: RouteFit;
  isSelected: boolean;
  onPress: () => void;
}

export function RouteFitCard({fit, isSelected, onPress}: RouteFitCardProps): ReactElement {
  const {t} = useTranslation('dayPlan', {keyPrefix: 'fit'});
  const {driverName, stops, stopCount, addedMinutes, addedLateMinutes, overload} = fit;
  const hasWarning = addedLateMinutes > 0 || overload !== null;
  return (
    <Card
      variant="list"
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.card, hasWarning && styles.cardWithWarning]}>
      <ListRow
        leading={driverName ? <Avatar name={driverName} /> : <IconTile icon={Route} />}
        title={driverName ?? t('noDriver')}
        subtitle={t('position', {
          positions: stops.map(stop => stop.index + 1).join(t('positionSeparator')),
          stopCount,
        })}
        trailing={
          <>
            <Pill
              tone={hasWarning ? 'neutral' : 'success'}
              label={t('added', {duration: formatDuration(addedMinutes)})}
            />
            <SelectionMark isSelected={isSelected} />
          </>
        }
      />
      {addedLateMinutes > 0 && (
        <Notice tone="danger" message={t('late', {duration: formatDuration(addedLateMinutes)})} />
      )}
      {overload && <Notice tone="warning" message={describeOverloads([overload])} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 4, paddingVertical: 2},
  cardWithWarning: {paddingBottom: 12},
});
