export const peopleErrorMessages = {};
