export const sms = {} as const;

export const smsErrors = {} as const;
