export const accountErrorMessages = {
  invalid_code: 'That code is wrong or has expired. Try again.',
  account_not_linked: 'Waiting for your provider to activate you.',
  new_organisations_closed: 'New organisations can’t be created here. Ask your provider for an invite.',
};
