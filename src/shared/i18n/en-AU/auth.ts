export const auth = {
  tagline: 'Bookings, routes and fleet, live.',
  signIn: 'Sign in',
  email: 'Email',
  password: 'Password',
  emailRequired: 'Enter your email',
  passwordRequired: 'Enter your password',
  passwordLength: 'Use at least {{minLength}} characters',
  biometrics: {
    methods: {faceId: 'Face ID', touchId: 'Touch ID', generic: 'fingerprint or face'},
    action: 'Use {{method}}',
    prompt: 'Sign in as {{email}}',
    usePassword: 'Use password',
    notRecognised: 'Your phone couldn’t confirm it’s you. Try again, or use your password.',
  },
  accountsNote: 'Accounts are issued by your administrator.',
} as const;

export const authErrors = {
  invalid_credentials: 'Wrong email or password',
  account_disabled: 'Account disabled',
  wrong_password: 'That isn’t your current password',
  biometric_key_revoked:
    'Biometric sign-in was turned off. Use your password, then turn it on again in Settings.',
  biometric_signature_rejected: 'That didn’t work. Try again, or use your password.',
} as const;
