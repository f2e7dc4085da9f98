export const customerScreens = <></>;
