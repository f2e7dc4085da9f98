export const dispatch = {} as const;

export const dispatchErrors = {} as const;
