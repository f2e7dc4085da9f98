export const vehicleScreens = <></>;
