import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {RouteStop} from '@/shared/api/generated/api.schemas';
import {toBusinessTime} from '@/shared/lib/businessTime';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {DetailRow} from '@/shared/ui/display/DetailRow';
import {Notice} from '@/shared/ui/feedback/Notice';
import {formatLateness, formatStopWindow} from '../model/describeStop';

export function StopTimeSummary({stop}: {stop: RouteStop}): ReactElement {
  const {t} = useTranslation(['routes', 'bookingTerms']);
  const styles = useStyles();
  const instants = [
    {label: t('stop.plannedEta'), instant: stop.eta},
    {label: t('stop.liveEta'), instant: stop.liveEta},
    {
      label: t('bookingTerms:status.delivered'),
      instant: stop.isPrimary ? stop.booking?.deliveredAt : null,
    },
  ];
  return (
    <>
      <View style={styles.summary}>
        <DetailRow label={t('stop.window')} value={formatStopWindow(stop)} />
        {instants.map(({label, instant}) =>
          instant ? <DetailRow key={label} label={label} value={toBusinessTime(instant)} /> : null,
        )}
      </View>
      {stop.lateMinutes > 0 && <Notice tone="danger" message={formatLateness(stop)} />}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: {gap: 6, padding: 12, borderRadius: 12, backgroundColor: colors.screenBackground},
}));
