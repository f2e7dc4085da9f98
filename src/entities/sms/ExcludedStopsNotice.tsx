import {uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  RouteStop,
  SmsFailureReason,
  SmsPreview,
  SmsSkipReason,
} from '@/shared/api/generated/api.schemas';
import {Notice} from '@/shared/ui/feedback/Notice';

interface ExcludedStopsNoticeProps {
  previews: SmsPreview[];
  stops: RouteStop[];
}

function getExclusionReason({
  skipReason,
  message,
}: SmsPreview): SmsSkipReason | SmsFailureReason | null {
  return message?.failureReason ?? skipReason;
}

/** Names the stops that will get no message, one line per reason. */
export function ExcludedStopsNotice({
  previews,
  stops,
}: ExcludedStopsNoticeProps): ReactElement | null {
  const {t} = useTranslation('sms');
  const reasons = uniq(previews.flatMap(preview => getExclusionReason(preview) ?? []));
  const lines = reasons.map(reason => {
    const stopNumbers = previews
      .filter(preview => getExclusionReason(preview) === reason)
      .map(({stopId}) => stops.find(stop => stop.id === stopId)?.seq);
    return t('excludedStops', {
      count: stopNumbers.length,
      numbers: stopNumbers.join(', '),
      reason: t(`reasons.${reason}`),
    });
  });
  return lines.length > 0 ? <Notice tone="warning" message={lines.join('\n')} /> : null;
}
