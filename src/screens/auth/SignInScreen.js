import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Card, Logo, Notice, SaveNotice, Screen, Text } from '../../components';
import { CreateOrganisationPrompt } from '../../components/auth/CreateOrganisationPrompt';
import { EmailField } from '../../components/auth/EmailField';
import { SPACING } from '../../constants/theme';
import { useStores } from '../../contexts/StoresContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRequestCode } from '../../hooks/useSignIn';
import { signInResolver } from '../../utils/accountForms';

export function SignInScreen({ navigation }) {
  const wasRevoked = useStore(useStores().sessionStore, (state) => state.wasRevoked);
  const isOnline = useIsOnline();
  const codeRequest = useRequestCode();
  const form = useForm({ resolver: signInResolver, defaultValues: { email: '' } });
  const { submitForm } = useFormSubmit({
    form,
    onSubmit: ({ email }) =>
      codeRequest.mutate(email, { onSuccess: () => navigation.navigate('CodeEntry', { email }) }),
  });

  return (
    <Screen header={null} contentStyle={styles.content}>
      <View style={styles.introduction}>
        <Logo />
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.5} style={styles.title}>
          Welcome to Rosella
        </Text>
        <Text variant="bodyLarge" tone="secondary">
          Your shifts, hours and notes in one place, even without reception.
        </Text>
      </View>
      {wasRevoked && (
        <Notice
          announce
          title="You’ve been signed out"
          message="Sign in again to carry on. Anything unsent is still on this phone."
        />
      )}
      <Card featured style={styles.form}>
        <EmailField control={form.control} onSubmitEditing={submitForm} />
        <SaveNotice
          isOffline={!isOnline}
          offlineMessage="You’re offline. Signing in needs a connection."
          error={codeRequest.error}
          onRetry={submitForm}
        />
        <Button label="Email me a code" loading={codeRequest.isPending} onPress={submitForm} />
        <Text tone="secondary" centered>
          Use the address your provider invited.
        </Text>
      </Card>
      <CreateOrganisationPrompt
        onPress={() => navigation.navigate('CreateOrganisation', { email: form.getValues('email') })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl },
  introduction: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm, paddingVertical: SPACING.lg },
  title: { marginTop: SPACING.lg },
  form: { gap: SPACING.lg },
});
