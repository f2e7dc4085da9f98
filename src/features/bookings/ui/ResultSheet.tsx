import {upperFirst} from 'es-toolkit';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BulkResult} from '@/shared/api/generated/api.schemas';
import {joinParts} from '@/shared/lib/text';
import {Button} from '@/shared/ui/buttons/Button';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {Notice} from '@/shared/ui/feedback/Notice';
import {Sheet} from '@/shared/ui/sheets/Sheet';
import {describeResult, describeRouteRemovals, describeSkipReasons} from '../model/describeResult';
import type {ActionSheetProps} from '../model/useBookingActions';

interface ResultSheetProps extends Omit<ActionSheetProps, 'onResult'> {
  result: BulkResult;
}

/** Lists the bookings that an action skipped, each with its reason. */
export function ResultSheet({
  isVisible,
  onClose,
  bookings,
  result,
}: ResultSheetProps): ReactElement {
  const {t} = useTranslation(['bookings', 'common']);
  const routeRemovals = describeRouteRemovals(result, bookings);
  const reasonsById = new Map(result.skipped.map(({id, reason}) => [id, reason]));

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      icon={TriangleAlert}
      iconTone="warning"
      title={describeResult(result)}
      subtitle={describeSkipReasons(result)}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}>
      {routeRemovals !== null && <Notice tone="information" icon={Route} message={routeRemovals} />}
      <DividedRows>
        {bookings.map(({id, ref, customer}) => {
          const reason = reasonsById.get(id);
          return (
            reason && (
              <ListRow
                key={id}
                title={joinParts(ref, customer.name)}
                subtitle={upperFirst(t(`result.skipReason.${reason}`))}
              />
            )
          );
        })}
      </DividedRows>
    </Sheet>
  );
}
