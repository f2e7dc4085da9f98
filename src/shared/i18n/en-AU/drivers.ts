export const drivers = {} as const;

export const driverErrors = {} as const;
