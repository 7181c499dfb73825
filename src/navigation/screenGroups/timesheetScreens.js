export const timesheetScreens = [];
