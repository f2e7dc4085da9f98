export const vehicles = {} as const;

export const vehicleErrors = {} as const;
