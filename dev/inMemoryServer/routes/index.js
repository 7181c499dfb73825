import { accountRoutes } from './accountRoutes';
import { alertRoutes } from './alertRoutes';
import { caseNoteRoutes } from './caseNoteRoutes';
import { clockEventRoutes } from './clockEventRoutes';
import { coverRoutes } from './coverRoutes';
import { importRoutes } from './importRoutes';
import { incidentRoutes } from './incidentRoutes';
import { offerRoutes } from './offerRoutes';
import { peopleRoutes } from './peopleRoutes';
import { publicHolidayRoutes } from './publicHolidayRoutes';
import { shiftRoutes } from './shiftRoutes';
import { shiftSeriesRoutes } from './shiftSeriesRoutes';
import { timeOffRoutes } from './timeOffRoutes';
import { timesheetRoutes } from './timesheetRoutes';

/** Each route is `{ method, path, status?, isPublic?, handle }`. `handle` returns the response body. */
export const routes = [
  ...accountRoutes,
  ...alertRoutes,
  ...caseNoteRoutes,
  ...clockEventRoutes,
  ...coverRoutes,
  ...importRoutes,
  ...incidentRoutes,
  ...offerRoutes,
  ...peopleRoutes,
  ...publicHolidayRoutes,
  ...shiftRoutes,
  ...shiftSeriesRoutes,
  ...timeOffRoutes,
  ...timesheetRoutes,
];
