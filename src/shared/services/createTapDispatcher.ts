import type {NotificationTarget, PushGateway} from './PushGateway';

type TapListener = (id: string) => void;

interface TapDispatcher extends Pick<PushGateway, 'onTap' | 'onBookingTap'> {
  dispatchTap: (target: NotificationTarget) => void;
}

/** Routes notification taps to their listeners, and holds the latest tap until it has one. */
export function createTapDispatcher(): TapDispatcher {
  const listeners = new Map<NotificationTarget['type'], TapListener>();
  let pendingTarget: NotificationTarget | null = null;

  function dispatchTap(target: NotificationTarget): void {
    const listener = listeners.get(target.type);
    pendingTarget = listener ? null : target;
    listener?.(target.id);
  }

  function addListener(type: NotificationTarget['type'], listener: TapListener): () => void {
    listeners.set(type, listener);
    if (pendingTarget) {
      dispatchTap(pendingTarget);
    }
    return () => void listeners.delete(type);
  }

  return {
    dispatchTap,
    onTap: listener => addListener('conversation', listener),
    onBookingTap: listener => addListener('booking', listener),
  };
}
