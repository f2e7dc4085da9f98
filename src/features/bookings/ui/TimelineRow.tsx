import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {BookingEvent} from '@/shared/api/generated/api.schemas';
import {getToday} from '@/shared/lib/businessTime';
import {createThemedStyles, useColors} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';
import {describeEvent} from '../model/describeEvent';
import {formatInstant} from '../model/formatInstant';

interface TimelineRowProps {
  event: BookingEvent;
  isLast: boolean;
}

export function TimelineRow({event, isLast}: TimelineRowProps): ReactElement {
  const {t} = useTranslation('bookings');
  const styles = useStyles();
  const {icon: Icon, tone, title, details} = describeEvent(event);
  const {fill, text} = useColors().tones[tone];

  return (
    <View accessible style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.marker, {backgroundColor: fill}]}>
          <Icon size={16} color={text} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>
        <AppText variant="rowTitle">{title}</AppText>
        {details.map(detail => (
          <AppText key={detail} variant="caption">
            {detail}
          </AppText>
        ))}
        <View style={styles.attribution}>
          <AppText variant="caption" color="textSecondary" style={styles.actor}>
            {event.actorName ?? t('timeline.otherSystem')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatInstant(event.at, getToday())}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: 12},
  track: {alignItems: 'center'},
  marker: {width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 16},
  connector: {flex: 1, width: 2, backgroundColor: colors.outline},
  content: {flex: 1, gap: 1},
  spacedContent: {paddingBottom: 14},
  attribution: {flexDirection: 'row', gap: 8},
  actor: {flex: 1},
}));
