import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RouteStop} from '@/shared/api/generated/api.schemas';
import {AppText} from '@/shared/ui/AppText';
import {getStopTiming, getStopTone} from '../model/describeStop';

export function StopTime({stop}: {stop: RouteStop}): ReactElement {
  const {t} = useTranslation('routes');
  const {time, note} = getStopTiming(stop);
  const tone = getStopTone(stop);
  const isOnSchedule = tone === 'primary';
  return (
    <View style={styles.column}>
      {time !== null && (
        <View style={styles.time}>
          {stop.liveEta !== null && (
            <AppText variant="footnote" weight="medium" tone={tone}>
              {t('stop.live')}
            </AppText>
          )}
          <AppText weight="medium" tone={tone === 'danger' ? tone : undefined}>
            {time}
          </AppText>
        </View>
      )}
      <AppText
        variant="footnote"
        color="textSecondary"
        weight={isOnSchedule ? 'regular' : 'medium'}
        tone={isOnSchedule ? undefined : tone}>
        {note}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {alignItems: 'flex-end', gap: 1},
  time: {flexDirection: 'row', alignItems: 'baseline', gap: 4},
});
