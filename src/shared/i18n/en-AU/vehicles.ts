export const vehicles = {
  token: {
    key: 'Key',
    serverUrl: 'Server address',
    qrCode: 'Set-up QR code',
    shownOnce: 'This key is shown only once. Keep it private.',
    shareMessage: 'Server address: {{serverUrl}}\nKey: {{token}}',
    cannotShare: 'This device can’t share. Select the key to copy it.',
    issued: 'Key issued',
    notIssued: 'Not set up. Tap to issue a key',
    replace: 'Issue a new key',
    replaceDescription: 'The current key stops working straight away',
    revoke: 'Disconnect',
    tracker: {
      title: 'Tracker',
      sheetTitle: 'Set up the tracker',
      instructions:
        'Install the free Traccar Client app on the vehicle’s phone and scan this code in its settings, or enter the key as its device identifier. Then turn on tracking.',
      revokeDescription: 'Positions stop until a new key is set up',
      revoked: 'Tracker disconnected',
    },
    driver: {
      title: 'Driver app',
      sheetTitle: 'Set up the driver app',
      instructions:
        'Enter these in the driver app. The key opens only this driver’s routes, bookings and messages.',
      revokeDescription: 'The driver app is signed out until a new key is set up',
      revoked: 'Driver app disconnected',
    },
  },
} as const;

export const vehicleErrors = {
  invalid_rego: 'Use up to 10 letters and numbers, like CX81LM',
  invalid_schedule: 'Must be after the start',
  rego_in_use: 'Another vehicle has this rego',
  driver_has_vehicle: 'This driver has another vehicle. Take them off that one first.',
  vehicle_driver_removed: 'This driver has been removed. Choose another.',
  vehicle_has_bookings:
    'This vehicle has unfinished bookings. Reassign them, or take its driver off it first.',
} as const;
