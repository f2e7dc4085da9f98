export const dayPlanScreens = <></>;
