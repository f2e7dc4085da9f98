export const settings = {
  title: 'Settings',
  security: 'Security',
  alerts: 'Alerts',
  appearance: 'Appearance',
  about: 'About',
  signOut: 'Sign out',
  theme: 'Theme',
  themes: {system: 'System', light: 'Light', dark: 'Dark'},
  version: 'Version {{version}}',
  cannotOpenLink: 'Couldn’t open {{url}}',
  attributions: {
    roads: {
      title: 'Roads',
      credit: '© OpenStreetMap contributors, under the Open Database Licence',
    },
    addresses: {
      title: 'Addresses',
      credit:
        'Incorporates or developed using G-NAF Core © Geoscape Australia, under the Open G-NAF Core End User Licence Agreement',
    },
    weather: {title: 'Weather', credit: 'Weather data by Open-Meteo.com, under CC BY 4.0'},
  },
  biometrics: {
    title: 'Sign in with {{method}}',
    subtitle: 'Skip the password on this phone',
    prompt: 'Turn on sign-in with {{method}}',
    enabled: 'You can now sign in with {{method}}',
    notRecognised: 'Your phone couldn’t confirm it’s you. Try again.',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    currentRequired: 'Enter your current password',
    new: 'New password',
    unchanged: 'Choose a password that’s different from your current one',
    confirmation: 'Confirm new password',
    mismatch: 'This doesn’t match the new password',
    effect: 'You’ll be signed out on your other devices, and biometric sign-in will be turned off.',
    changed: 'Password changed',
  },
} as const;
