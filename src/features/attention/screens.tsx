export const attentionScreens = <></>;
