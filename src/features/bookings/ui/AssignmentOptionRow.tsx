import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getLimitUsage} from '@/entities/capacity/describeOverloads';
import type {AssignmentOption} from '@/shared/api/generated/api.schemas';
import {formatNumber} from '@/shared/lib/numbers';
import {joinParts} from '@/shared/lib/text';
import {AppText} from '@/shared/ui/AppText';
import {Avatar} from '@/shared/ui/display/Avatar';
import {ProgressBar} from '@/shared/ui/display/ProgressBar';
import {SelectionMark} from '@/shared/ui/inputs/SelectionMark';
import {Touchable} from '@/shared/ui/Touchable';

interface AssignmentOptionRowProps {
  option: AssignmentOption;
  isSelected: boolean;
  onPress: () => void;
}

/** A driver, with a bar for the exceeded limit, or for volume if none is exceeded. */
export function AssignmentOptionRow({
  option,
  isSelected,
  onPress,
}: AssignmentOptionRowProps): ReactElement {
  const {t} = useTranslation(['bookings', 'bookingTerms', 'common']);
  const {driverName, online, vehicle, stopCount} = option;
  const [exceededLimit] = option.exceededLimits;
  const usage = vehicle && getLimitUsage(option, vehicle, exceededLimit ?? 'volume');

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <Avatar name={driverName} isOnline={online} />
      <View style={styles.content}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {driverName}
        </AppText>
        <View style={styles.figures}>
          <AppText variant="caption" color="textSecondary">
            {joinParts(
              vehicle?.rego ?? t('assign.noVehicle'),
              t('bookingTerms:stopCount', {count: stopCount}),
              !online && t('common:offline'),
            )}
          </AppText>
          {usage && (
            <AppText
              variant="caption"
              weight={exceededLimit ? 'bold' : 'regular'}
              tone={exceededLimit ? 'danger' : 'neutral'}>
              {t('capacity.usage', {
                used: formatNumber(usage.used, 1),
                limit: usage.format(usage.maximum),
              })}
            </AppText>
          )}
        </View>
        {usage && (
          <ProgressBar
            label={t('assign.load')}
            value={usage.used}
            max={usage.maximum}
            tone={exceededLimit ? 'danger' : 'primary'}
          />
        )}
      </View>
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11},
  content: {flex: 1, gap: 3},
  figures: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8},
});
