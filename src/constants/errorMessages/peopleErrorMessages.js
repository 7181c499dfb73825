export const peopleErrorMessages = {
  email_taken: ({ name }) => `${name} already has that email address.`,
  last_coordinator: 'Your organisation needs an active coordinator. Make someone else a coordinator first.',
  user_deactivated: 'Someone who is deactivated can’t be invited. Reactivate them first.',
};
