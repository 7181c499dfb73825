import { accountErrorMessages } from './accountErrorMessages';
import { caseNoteErrorMessages } from './caseNoteErrorMessages';
import { clockEventErrorMessages } from './clockEventErrorMessages';
import { coverErrorMessages } from './coverErrorMessages';
import { generalErrorMessages } from './generalErrorMessages';
import { importErrorMessages } from './importErrorMessages';
import { incidentErrorMessages } from './incidentErrorMessages';
import { peopleErrorMessages } from './peopleErrorMessages';
import { shiftErrorMessages } from './shiftErrorMessages';
import { timesheetErrorMessages } from './timesheetErrorMessages';

/** Maps an error code to its text: a string, or a function of `(details, { timeZone })`. */
export const errorMessages = {
  ...generalErrorMessages,
  ...accountErrorMessages,
  ...caseNoteErrorMessages,
  ...clockEventErrorMessages,
  ...coverErrorMessages,
  ...importErrorMessages,
  ...incidentErrorMessages,
  ...peopleErrorMessages,
  ...shiftErrorMessages,
  ...timesheetErrorMessages,
};
