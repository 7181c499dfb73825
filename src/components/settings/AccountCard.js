import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Divider, IconRow, Row, Text } from '..';
import { ROLE_LABELS } from '../../constants/labels/organisation';
import { SPACING } from '../../constants/theme';
import { useSession } from '../../hooks/useSession';

export function AccountCard() {
  const { user, organisation } = useSession();

  return (
    <Card featured>
      <Row gap="md">
        <Avatar name={user.name} size={48} tone="info" />
        <View style={styles.identity}>
          <Text variant="screenTitle" tone="primary">
            {user.name}
          </Text>
          <Text tone="secondary">{ROLE_LABELS[user.role]}</Text>
        </View>
      </Row>
      <Divider style={styles.divider} />
      <IconRow icon="domain">{organisation.name}</IconRow>
      <IconRow icon="email-outline">{user.email}</IconRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
  divider: { marginVertical: SPACING.xs },
});
