export const accountErrorMessages = {
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  account_not_linked: 'Waiting for your provider to activate you.',
  new_organisations_closed: 'New organisations can’t be created here. Ask your provider for an invite.',
};
