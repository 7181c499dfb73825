/** The query key prefixes whose data can depend on a record of each type. The first is its main list. */
export const RESOURCES_BY_CHANGE_TYPE = {
  alert: ['alerts'],
  shift: ['shifts', 'cover', 'offers', 'timesheets'],
  offer: ['cover', 'offers'],
  incident: ['incidents'],
  timesheet: ['timesheets', 'shifts'],
  case_note: ['caseNotes'],
  user: ['users', 'me', 'shifts', 'cover', 'timesheets', 'timeOff', 'incidents'],
  participant: ['participants', 'shifts', 'cover', 'timesheets', 'incidents'],
  time_off: ['timeOff', 'shifts', 'cover', 'offers'],
  organisation: ['publicHolidays', 'me', 'shifts', 'cover', 'timesheets', 'incidents'],
};

/** Refetches every query that depends on `changeType`. Resolves once its main list has been refetched. */
export function invalidateChange(queryClient, changeType) {
  const [mainRefetch] = RESOURCES_BY_CHANGE_TYPE[changeType].map((resource) =>
    queryClient.invalidateQueries({ queryKey: [resource] }),
  );
  return mainRefetch;
}
