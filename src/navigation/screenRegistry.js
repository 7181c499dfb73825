import { accountScreens } from './screenGroups/accountScreens';
import { alertScreens } from './screenGroups/alertScreens';
import { caseNoteScreens } from './screenGroups/caseNoteScreens';
import { coverScreens } from './screenGroups/coverScreens';
import { incidentScreens } from './screenGroups/incidentScreens';
import { peopleScreens } from './screenGroups/peopleScreens';
import { rosterScreens } from './screenGroups/rosterScreens';
import { timesheetScreens } from './screenGroups/timesheetScreens';
import { workerScreens } from './screenGroups/workerScreens';

/**
 * @typedef {object} ScreenDefinition
 * @property {string} name
 * @property {('coordinator' | 'worker')[]} roles
 * @property {() => React.ComponentType} getComponent Requires the screen, so it loads when first opened.
 * @property {Function} [getId] React Navigation's `getId`.
 * @property {{ position: number, label: string, icon: string, focusedIcon: string,
 *   useBadgeCount?: () => number }} [tab] Makes the screen a bottom tab.
 */

/** @type {ScreenDefinition[]} */
const SCREENS = [
  ...accountScreens,
  ...alertScreens,
  ...caseNoteScreens,
  ...coverScreens,
  ...incidentScreens,
  ...peopleScreens,
  ...rosterScreens,
  ...timesheetScreens,
  ...workerScreens,
];

export function listStackScreens(role) {
  return SCREENS.filter(({ roles, tab }) => roles.includes(role) && !tab);
}

export function listTabScreens(role) {
  const tabScreens = SCREENS.filter(({ roles, tab }) => roles.includes(role) && tab);
  return tabScreens.sort((a, b) => a.tab.position - b.tab.position);
}
