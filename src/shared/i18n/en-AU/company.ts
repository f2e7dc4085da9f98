export const company = {
  details: {
    title: 'Company details',
    name: 'Company name',
    nameRequired: 'Enter the company name',
    phone: 'Phone',
    phoneRequired: 'Enter the office phone number',
    depotAddress: 'Depot address',
    depotHint: 'Every route leaves from here. It’s also your warehouse.',
    depotRequired: 'Search for the address, then choose it from the list',
    depotChange:
      'Unfinished warehouse bookings, and routes from today on, will move to this address. Prices stay the same.',
    save: 'Save details',
    saved: 'Company details saved',
  },
  staff: {
    title: 'Staff',
    activeCount_one: '{{count}} active account',
    activeCount_other: '{{count}} active accounts',
    ownName: '{{name}} (you)',
    disabled: 'Disabled',
    issue: 'Issue account',
    edit: 'Edit details and role',
    message: 'Message',
    changeOwnPassword: 'Change password',
    resetPassword: 'Reset password',
    resetEffect:
      'They’ll be signed out everywhere, and biometric sign-in will be turned off. Give them the new password yourself.',
    newPassword: 'New password',
    passwordReset: 'Password reset for {{name}}',
    disable: 'Disable account',
    disableTitle: 'Disable {{name}}?',
    disableMessage:
      'They’ll be signed out straight away. Their history stays, and you can enable the account again later.',
    disableConfirm: 'Disable',
    accountDisabled: '{{name}} can no longer sign in',
    enable: 'Enable account',
    accountEnabled: '{{name}} can sign in again',
  },
  staffForm: {
    newTitle: 'New staff account',
    editTitle: 'Edit staff account',
    name: 'Full name',
    nameRequired: 'Enter their name',
    email: 'Email',
    emailRequired: 'Enter the email they’ll sign in with',
    password: 'Password',
    handover:
      'Give them this email and password yourself. They can change the password in Settings.',
    role: 'Role',
    roleDescriptions: {
      dispatcher: 'Bookings, routes, chat and operational reports',
      admin: 'Also staff, drivers, vehicles, rates and earnings',
    },
    save: 'Save account',
    issued: '{{name}} can now sign in',
    saved: 'Account saved',
    demotionTitle: 'Give up administrator access?',
    demotionMessage: 'Only another administrator can give it back.',
    demotionConfirm: 'Change my role',
  },
} as const;

export const companyErrors = {
  email_in_use: 'Another account uses this email',
  last_administrator:
    'This is the only active administrator. Make someone else an administrator first.',
} as const;
