import './notificationBanner.css';
import {createTapDispatcher} from '@/shared/services/createTapDispatcher';
import type {LocalNotification, PushGateway} from '@/shared/services/PushGateway';

const BANNER_DURATION_MS = 6000;

function createBanner({title, body}: LocalNotification): HTMLElement {
  const banner = Object.assign(document.createElement('div'), {
    className: 'notification-banner',
    role: 'link',
    ariaLabel: 'Notification',
  });
  banner.append(
    Object.assign(document.createElement('img'), {src: '/favicon.ico', alt: ''}),
    Object.assign(document.createElement('strong'), {textContent: title}),
    Object.assign(document.createElement('span'), {textContent: body}),
  );
  return banner;
}

/** Shows the newest notification as a banner over the preview. */
export function createPushGateway(): PushGateway {
  const {dispatchTap, onTap, onBookingTap} = createTapDispatcher();
  let current: {banner: HTMLElement; targetId?: string; timer: number} | null = null;

  function removeBanner(): void {
    current?.banner.remove();
    clearInterval(current?.timer);
    current = null;
  }

  function showBanner(notification: LocalNotification): void {
    const {target} = notification;
    const banner = createBanner(notification);
    banner.addEventListener('click', () => {
      removeBanner();
      if (target) {
        dispatchTap(target);
      }
    });
    removeBanner();
    document.getElementById('root')?.append(banner);
    // A banner on a hidden tab stays until the tab is visible again.
    const timer = window.setInterval(() => document.hidden || removeBanner(), BANNER_DURATION_MS);
    current = {banner, targetId: target?.id, timer};
  }

  return {
    platform: 'android',
    hasPermission: () => Promise.resolve(true),
    requestPermission: () => Promise.resolve(true),
    openPermissionSettings: () => Promise.resolve(),
    register: () => Promise.resolve(),
    unregister: () => Promise.resolve(),
    showNotification: notification => Promise.resolve(showBanner(notification)),
    dismissNotification(target) {
      if (current?.targetId === target.id) {
        removeBanner();
      }
      return Promise.resolve();
    },
    dismissAllNotifications: () => Promise.resolve(removeBanner()),
    onTap,
    onBookingTap,
  };
}
