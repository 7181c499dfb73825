export const clockEventErrorMessages = {};
