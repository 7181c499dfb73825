export const timesheetErrorMessages = {};
