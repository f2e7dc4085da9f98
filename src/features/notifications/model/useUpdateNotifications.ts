import {focusManager} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {toBusinessTime} from '@/shared/lib/businessTime';
import {joinParts} from '@/shared/lib/text';
import {useServerEvent} from '@/shared/realtime/useServerEvent';
import {useSessionStore} from '@/shared/session/sessionStore';
import {useCurrentUser} from '@/shared/session/useCurrentUser';
import {useShowNotification} from './useShowNotification';

/** Notifies a failed booking, a predicted late arrival, and a session that ends in the background. */
export function useUpdateNotifications(): void {
  const {t} = useTranslation(['notifications', 'bookingTerms']);
  const staffId = useCurrentUser().id;
  const showNotification = useShowNotification();

  useServerEvent('booking.failed', ({bookingId, ref, customerName, failedReason, actorId}) => {
    if (actorId !== staffId) {
      showNotification({
        title: t('bookingFailed', {ref}),
        body: joinParts(customerName, t(`bookingTerms:failedReason.${failedReason}`)),
        target: {type: 'booking', id: bookingId},
      });
    }
  });

  useServerEvent('booking.late', ({bookingId, ref, customerName, eta, windowEnd}) => {
    showNotification({
      title: t('bookingLate', {ref}),
      body: joinParts(customerName, t('lateArrival', {eta: toBusinessTime(eta), windowEnd})),
      target: {type: 'booking', id: bookingId},
    });
  });

  const handleSessionChange = useEffectEvent((hasExpired: boolean) => {
    if (hasExpired && !focusManager.isFocused()) {
      showNotification({
        title: t('sessionExpired.title'),
        body: t('sessionExpired.body'),
        target: null,
      });
    }
  });
  useEffect(() => useSessionStore.subscribe(state => handleSessionChange(state.hasExpired)), []);
}
