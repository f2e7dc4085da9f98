export const settingsScreens = <></>;
