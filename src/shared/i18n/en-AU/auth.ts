export const auth = {
  tagline: 'Bookings, routes and fleet, live.',
  signIn: 'Sign in',
  email: 'Email',
  password: 'Password',
  emailRequired: 'Enter your email',
  passwordRequired: 'Enter your password',
  accountsNote: 'Accounts are issued by your administrator.',
} as const;

export const authErrors = {
  invalid_credentials: 'Wrong email or password',
  account_disabled: 'Account disabled',
} as const;
