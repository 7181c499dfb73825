import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

// Each value is the `getComponent` of a route, so a screen's module is evaluated when it is first opened.
const SIGNED_OUT_SCREENS = {
  SignIn: () => require('../screens/auth/SignInScreen').SignInScreen,
  CodeEntry: () => require('../screens/auth/CodeEntryScreen').CodeEntryScreen,
  ChooseOrganisation: () => require('../screens/auth/ChooseOrganisationScreen').ChooseOrganisationScreen,
  Waiting: () => require('../screens/auth/WaitingScreen').WaitingScreen,
  CreateOrganisation: () => require('../screens/auth/CreateOrganisationScreen').CreateOrganisationScreen,
};

const SHARED_SCREENS = {
  Tabs: () => TabNavigator,
  Cancellations: () => require('../screens/shared/CancellationsScreen').CancellationsScreen,
  CaseNoteEditor: () => require('../screens/shared/CaseNoteEditorScreen').CaseNoteEditorScreen,
  IncidentDetail: () => require('../screens/shared/IncidentDetailScreen').IncidentDetailScreen,
  IncidentForm: () => require('../screens/shared/IncidentFormScreen').IncidentFormScreen,
  Participant: () => require('../screens/shared/ParticipantScreen').ParticipantScreen,
  TimeOff: () => require('../screens/shared/TimeOffScreen').TimeOffScreen,
  TimesheetEntry: () => require('../screens/shared/TimesheetEntryScreen').TimesheetEntryScreen,
  UnsentItems: () => require('../screens/shared/UnsentItemsScreen').UnsentItemsScreen,
};

const SCREENS_BY_ROLE = {
  worker: {
    ...SHARED_SCREENS,
    MyReports: () => require('../screens/worker/MyReportsScreen').MyReportsScreen,
    ShiftDetail: () => require('../screens/worker/ShiftDetailScreen').ShiftDetailScreen,
  },
  coordinator: {
    ...SHARED_SCREENS,
    Alerts: () => require('../screens/shared/AlertsScreen').AlertsScreen,
    Import: () => require('../screens/coordinator/ImportScreen').ImportScreen,
    InviteWorkers: () => require('../screens/coordinator/InviteWorkersScreen').InviteWorkersScreen,
    OrganisationEditor: () =>
      require('../screens/coordinator/OrganisationEditorScreen').OrganisationEditorScreen,
    ParticipantEditor: () =>
      require('../screens/coordinator/ParticipantEditorScreen').ParticipantEditorScreen,
    PublicHolidays: () => require('../screens/coordinator/PublicHolidaysScreen').PublicHolidaysScreen,
    Settings: () => require('../screens/coordinator/SettingsScreen').SettingsScreen,
    ShiftEditor: () => require('../screens/coordinator/ShiftEditorScreen').ShiftEditorScreen,
    UserEditor: () => require('../screens/coordinator/UserEditorScreen').UserEditorScreen,
  },
};

/** The tabs of `role` and the screens that cover them. Without `role`, the sign-in screens. */
export function RootStack({ role }) {
  const animation = useTheme().animation.scale === 0 ? 'none' : undefined;
  const screens = role ? SCREENS_BY_ROLE[role] : SIGNED_OUT_SCREENS;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card, animation }}>
      {Object.entries(screens).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
