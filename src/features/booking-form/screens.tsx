export const bookingFormScreens = <></>;
