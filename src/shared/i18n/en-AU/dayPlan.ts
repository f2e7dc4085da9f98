export const dayPlan = {} as const;

export const dayPlanErrors = {} as const;
