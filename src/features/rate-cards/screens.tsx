export const rateCardScreens = <></>;
