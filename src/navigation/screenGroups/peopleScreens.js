export const peopleScreens = [];
