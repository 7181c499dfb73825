export const alertScreens = [];
