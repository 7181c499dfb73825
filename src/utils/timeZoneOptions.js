import { AUSTRALIAN_TIME_ZONE_REGIONS } from '../constants/labels/organisation';

export function getPhoneTimeZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Formats 'Australia/Broken_Hill' as 'Broken Hill'. */
export function formatTimeZone(timeZone) {
  return timeZone.split('/').pop().replaceAll('_', ' ');
}

/** Returns picker options for the Australian zones, followed by any other of `extraTimeZones`. */
export function listTimeZoneOptions(extraTimeZones) {
  const timeZones = new Set([...Object.keys(AUSTRALIAN_TIME_ZONE_REGIONS), ...extraTimeZones]);
  return [...timeZones].map((timeZone) => ({
    value: timeZone,
    label: formatTimeZone(timeZone),
    description: AUSTRALIAN_TIME_ZONE_REGIONS[timeZone],
  }));
}
