import { StyleSheet } from 'react-native';

import { Card, Divider, IconRow, Text } from '..';
import { ROLE_LABELS } from '../../constants/labels/organisation';
import { SPACING } from '../../constants/theme';
import { useSession } from '../../hooks/useSession';
import { PersonHeading } from '../people/PersonHeading';

export function AccountCard() {
  const { user, organisation } = useSession();

  return (
    <Card featured>
      <PersonHeading name={user.name}>
        <Text tone="secondary">{ROLE_LABELS[user.role]}</Text>
      </PersonHeading>
      <Divider style={styles.divider} />
      <IconRow icon="domain">{organisation.name}</IconRow>
      <IconRow icon="email-outline">{user.email}</IconRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: SPACING.xs },
});
