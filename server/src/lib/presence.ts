export const ONLINE_TIMEOUT_MS = 5 * 60_000;

/** Returns the time of the oldest ping or heartbeat that still counts as online at `now`. */
export function getOnlineThreshold(now: Date): Date {
  return new Date(now.getTime() - ONLINE_TIMEOUT_MS);
}

export function isOnline(lastSeen: Date | null, now: Date): boolean {
  return lastSeen !== null && lastSeen >= getOnlineThreshold(now);
}
