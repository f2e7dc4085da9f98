export const reports = {} as const;

export const reportErrors = {} as const;
