export const driverScreens = <></>;
