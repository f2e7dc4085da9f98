import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FeedbackReport} from '@/shared/api/generated/api.schemas';
import {formatDate} from '@/shared/lib/formatDate';
import {joinParts} from '@/shared/lib/text';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {Card} from '@/shared/ui/display/Card';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {Pill} from '@/shared/ui/display/Pill';

const MAX_POOR_RATING = 2;

export function LowestRatedCard({
  bookings,
}: {
  bookings: FeedbackReport['lowestRated'];
}): ReactElement {
  const {t} = useTranslation('reports');
  const navigation = useAppNavigation();
  return (
    <Card variant="rows">
      <DividedRows>
        {bookings.map(({id, ref, deliveryDate, customerName, driverName, rating}) => (
          <ListRow
            key={id}
            title={customerName}
            subtitle={joinParts(ref, formatDate(deliveryDate, 'dayMonth'), driverName)}
            trailing={
              <Pill
                label={t('feedback.stars', {count: rating})}
                tone={rating <= MAX_POOR_RATING ? 'danger' : 'warning'}
              />
            }
            onPress={() => navigation.navigate('BookingDetail', {bookingId: id})}
          />
        ))}
      </DividedRows>
    </Card>
  );
}
