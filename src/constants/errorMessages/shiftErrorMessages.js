export const shiftErrorMessages = {};
