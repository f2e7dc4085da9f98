export const notifications = {
  switch: {
    title: 'Notifications',
    subtitle: 'Messages, failed bookings and late arrivals',
    blocked: 'Turned off in your phone’s settings',
  },
  permission: {
    title: 'Allow notifications',
    message: 'Notifications for Runboard are turned off in your phone’s settings.',
    openSettings: 'Open settings',
  },
  channels: {
    messages: 'Messages',
    updates: 'Important updates',
    connection: 'Background connection',
  },
  connection: {title: 'Notifications are on', body: 'Runboard stays connected for new messages.'},
  bookingFailed: '{{ref}} failed',
  bookingLate: '{{ref}} is running late',
  lateArrival: 'Arriving {{eta}}, due by {{windowEnd}}',
  sessionExpired: {
    title: 'You’ve been signed out',
    body: 'Sign in again to keep getting notifications.',
  },
} as const;
