import type {DevicePlatform} from '../api/generated/api.schemas';

export interface NotificationTarget {
  type: 'conversation' | 'booking';
  id: string;
}

export interface LocalNotification {
  title: string;
  body: string;
  /** What a tap opens. Null opens only the app. */
  target: NotificationTarget | null;
}

export interface PushGateway {
  platform: DevicePlatform;
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** Starts background delivery to the installation that `token` identifies. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Replaces any notification that has the same target. */
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(target: NotificationTarget): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Also reports a tap made before the subscription, as on a cold start. Returns the unsubscribe function. */
  onTap: (listener: (conversationId: string) => void) => () => void;
  onBookingTap: (listener: (bookingId: string) => void) => () => void;
}
