export const coverScreens = [];
