export const routeScreens = <></>;
