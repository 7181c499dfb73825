export const signInScreens = [
  { name: 'SignIn', getComponent: () => require('../../screens/auth/SignInScreen').SignInScreen },
  { name: 'CodeEntry', getComponent: () => require('../../screens/auth/CodeEntryScreen').CodeEntryScreen },
  {
    name: 'ChooseOrganisation',
    getComponent: () => require('../../screens/auth/ChooseOrganisationScreen').ChooseOrganisationScreen,
  },
  { name: 'Waiting', getComponent: () => require('../../screens/auth/WaitingScreen').WaitingScreen },
  {
    name: 'CreateOrganisation',
    getComponent: () => require('../../screens/auth/CreateOrganisationScreen').CreateOrganisationScreen,
  },
];
