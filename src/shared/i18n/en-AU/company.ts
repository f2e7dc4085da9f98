export const company = {} as const;

export const companyErrors = {email_in_use: 'Another account uses this email'} as const;
