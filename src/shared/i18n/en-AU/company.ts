export const company = {} as const;

export const companyErrors = {
  email_in_use: 'Another account uses this email',
  last_administrator:
    'This is the only active administrator. Make someone else an administrator first.',
} as const;
