import { TextField } from '..';

/** The user's own address, as the `email` field and last input of a form. Takes TextField's props. */
export function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label="Email"
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...fieldProps}
    />
  );
}
