export const customers = {} as const;

export const customerErrors = {} as const;
