export const coverErrorMessages = {};
