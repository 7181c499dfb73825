import { formatIneligibilityError } from '../../utils/eligibilityText';
import { OFFER_OUTCOME_DISPLAY } from '../labels/cover';

function createIneligibilityMessage(code) {
  return (details, { timeZone }) => formatIneligibilityError({ ...details, code }, timeZone);
}

export const coverErrorMessages = {
  shift_conflict: createIneligibilityMessage('shift_conflict'),
  time_off: createIneligibilityMessage('time_off'),
  screening_expired: createIneligibilityMessage('screening_expired'),
  worker_inactive: createIneligibilityMessage('worker_inactive'),
  already_covered: OFFER_OUTCOME_DISPLAY.already_covered.title,
  offer_closed: OFFER_OUTCOME_DISPLAY.withdrawn.title,
  cover_not_needed: 'This shift no longer needs cover.',
  shift_ended: 'This shift has already ended.',
  worker_changed: 'This shift’s worker has changed. Close this and check the shift.',
};
