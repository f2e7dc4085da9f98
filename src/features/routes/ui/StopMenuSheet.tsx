import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Clock from 'lucide-react-native/icons/clock';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MapPinMinus from 'lucide-react-native/icons/map-pin-minus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Package from 'lucide-react-native/icons/package';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RouteStop} from '@/shared/api/generated/api.schemas';
import {joinParts} from '@/shared/lib/text';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {MenuSheet} from '@/shared/ui/sheets/MenuSheet';
import {getStopLabel, getStopSubtitle, getStopTone} from '../model/describeStop';
import type {MoveOffset} from '../model/stopOrder';
import type {RouteEditor} from '../model/useRouteEditor';
import {StopTimeSummary} from './StopTimeSummary';

interface StopMenuSheetProps {
  editor: RouteEditor;
  stop: RouteStop;
}

export function StopMenuSheet({editor, stop}: StopMenuSheetProps): ReactElement {
  const {t} = useTranslation(['routes', 'bookingTerms']);
  const navigation = useAppNavigation();
  const {stops, edits, visibleSheet, openSheet, closeSheet} = editor;
  const {booking} = stop;

  function canMove(offset: MoveOffset): boolean {
    const neighbour = stops[stops.indexOf(stop) + offset];
    return !stop.isFinished && neighbour !== undefined && !neighbour.isFinished;
  }

  return (
    <MenuSheet
      isVisible={visibleSheet === 'stopMenu'}
      onClose={closeSheet}
      icon={MapPinIcon}
      iconTone={getStopTone(stop)}
      title={getStopLabel(stop)}
      subtitle={getStopSubtitle(stop)}
      toolbar={<StopTimeSummary stop={stop} />}
      actions={[
        booking !== null && {
          label: t('stop.openBooking'),
          description: joinParts(booking.ref, t(`bookingTerms:status.${booking.status}`)),
          icon: Package,
          onPress: () => navigation.navigate('BookingDetail', {bookingId: booking.id}),
        },
        booking !== null && {
          label: t('editor.sendSms'),
          icon: MessageSquareText,
          onPress: () => openSheet('sms'),
        },
        !stop.isFinished && {
          label: t('window.title'),
          icon: Clock,
          onPress: () => openSheet('window'),
        },
        canMove(-1) && {
          label: t('stop.moveUp'),
          icon: ArrowUp,
          onPress: () => void edits.moveStop(stop, -1),
        },
        canMove(1) && {
          label: t('stop.moveDown'),
          icon: ArrowDown,
          onPress: () => void edits.moveStop(stop, 1),
        },
        {
          label: t('removal.action'),
          icon: MapPinMinus,
          isDestructive: true,
          onPress: () => void edits.confirmRemoval(stop),
        },
      ]}
    />
  );
}
