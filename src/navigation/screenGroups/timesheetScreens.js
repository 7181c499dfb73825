export const timesheetScreens = [
  {
    name: 'Timesheets',
    roles: ['coordinator'],
    getComponent: () => require('../../screens/coordinator/TimesheetsScreen').TimesheetsScreen,
    tab: { position: 4, label: 'Timesheets', icon: 'clock-check-outline', focusedIcon: 'clock-check' },
  },
  {
    name: 'Hours',
    roles: ['worker'],
    getComponent: () => require('../../screens/worker/HoursScreen').HoursScreen,
    tab: { position: 3, label: 'Hours', icon: 'clock-outline', focusedIcon: 'clock' },
  },
  {
    name: 'TimesheetEntry',
    roles: ['coordinator', 'worker'],
    getComponent: () => require('../../screens/shared/TimesheetEntryScreen').TimesheetEntryScreen,
  },
  {
    name: 'Cancellations',
    roles: ['coordinator', 'worker'],
    getComponent: () => require('../../screens/shared/CancellationsScreen').CancellationsScreen,
  },
];
