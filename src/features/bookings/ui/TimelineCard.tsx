import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {BookingEvent} from '@/shared/api/generated/api.schemas';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {RetryNotice} from '@/shared/ui/feedback/RetryNotice';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {TimelineRow} from './TimelineRow';

export function TimelineCard({query}: {query: UseQueryResult<BookingEvent[]>}): ReactElement {
  const {t} = useTranslation('bookings');
  const events = query.data;
  return (
    <Card>
      <CardHeader title={t('timeline.title')} />
      {query.isPending && <RowsSkeleton variant="rows" rowCount={2} />}
      {query.isLoadingError && <RetryNotice query={query} />}
      {events && (
        <View>
          {events.map((event, index) => (
            <TimelineRow key={event.id} event={event} isLast={index === events.length - 1} />
          ))}
        </View>
      )}
    </Card>
  );
}
