export const bookingScreens = <></>;
