export const incidentErrorMessages = {};
