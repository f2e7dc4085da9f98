export const companyScreens = <></>;
