/** Explains an entry's flags in plain words, with their figures. */
import { SHIFT_STATUS_DISPLAY } from '../constants/labels/shiftStatus';
import { FLAG_DISPLAY } from '../constants/labels/timesheets';
import { getMinutesBetween } from './dateTime';
import { formatDuration } from './dateTimeFormat';
import { formatDistance } from './timesheetFormat';

const MISSED_CHECK = {
  ...SHIFT_STATUS_DISPLAY.missed,
  text: 'There’s no clock-in, so no hours are counted.',
};
const UNCHECKED_LOCATION_CHECK = {
  label: 'Location not checked',
  icon: 'map-marker-question-outline',
  tone: 'neutral',
  text: 'This address has no location saved to compare with.',
};

function describeVariance({ clockedMinutes, rosteredMinutes }) {
  const difference = formatDuration(Math.abs(clockedMinutes - rosteredMinutes));
  return `${difference} ${clockedMinutes > rosteredMinutes ? 'longer' : 'shorter'} than rostered.`;
}

function describeTimeDifference({ kind, source, deviceTime, serverTime }) {
  const delayMinutes = getMinutesBetween(deviceTime, serverTime);
  const difference = formatDuration(Math.abs(delayMinutes));
  if (source === 'queued' && delayMinutes > 0) {
    return `The clock-${kind} was saved on the phone and sent ${difference} later.`;
  }
  return `The phone’s clock was ${difference} ${delayMinutes > 0 ? 'slow' : 'fast'} at clock-${kind}.`;
}

export function describeAccuracy({ accuracyMetres }) {
  return accuracyMetres === null ? '' : `, accurate to ${formatDistance(accuracyMetres)}`;
}

function describeDistance(event) {
  return `Clocked ${event.kind} ${formatDistance(event.distanceMetres)} from the address${describeAccuracy(event)}.`;
}

/** Each function takes the entry and those of its clock events that have the flag. */
const FLAG_DESCRIBERS = {
  variance: describeVariance,
  'offline time': (entry, events) => events.map(describeTimeDifference).join('\n'),
  'off-site': (entry, events) => events.map(describeDistance).join('\n'),
  'no location': (entry, events) =>
    `The phone gave no location at ${events.map(({ kind }) => `clock-${kind}`).join(' or ')}.`,
  'no clock-out': () => 'No hours are counted until the times are corrected.',
};

function buildLocationCheck(entry, events) {
  const locatedEvents = events.filter((event) => event.lat !== null);
  if (locatedEvents.length === 0 || entry.flags.includes('off-site')) {
    return null;
  }
  if (locatedEvents[0].distanceMetres === null) {
    return UNCHECKED_LOCATION_CHECK;
  }
  const [furthestEvent] = locatedEvents.sort((first, second) => second.distanceMetres - first.distanceMetres);
  return {
    label: 'On site',
    icon: 'map-marker-check-outline',
    tone: 'success',
    text: describeDistance(furthestEvent),
  };
}

/** @returns {{ label: string, icon: string, tone: string, text: string }[]} */
export function listEntryChecks(entry) {
  const events = entry.clockEvents.filter((event) => event.isInEntry);
  const flagChecks = entry.flags.map((flag) => {
    const flaggedEvents = events.filter((event) => event.flags.includes(flag));
    return { ...FLAG_DISPLAY[flag], text: FLAG_DESCRIBERS[flag](entry, flaggedEvents) };
  });
  return [entry.missed && MISSED_CHECK, ...flagChecks, buildLocationCheck(entry, events)].filter(Boolean);
}

/** Returns the entry's clock-in if it has a position that the address lacks or disagrees with. */
export function findAdoptableEvent({ clockEvents }) {
  return clockEvents
    .filter((event) => event.isInEntry && event.kind === 'in' && event.lat !== null)
    .find((event) => event.distanceMetres === null || event.flags.includes('off-site'));
}
