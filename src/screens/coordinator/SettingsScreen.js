import { Card, Divider, ListRow, Screen } from '../../components';
import { AccountCard } from '../../components/settings/AccountCard';
import { AppearanceCard } from '../../components/settings/AppearanceCard';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { STATE_LABELS } from '../../constants/labels/organisation';
import { useSession } from '../../hooks/useSession';
import { formatTimeZone } from '../../utils/timeZoneOptions';

export function SettingsScreen({ navigation }) {
  const { organisation } = useSession();

  return (
    <Screen title="Settings">
      <AccountCard />
      <Card padded={false}>
        <ListRow
          icon="domain"
          title="Organisation"
          subtitle={`${formatTimeZone(organisation.timeZone)} time zone`}
          onPress={() => navigation.navigate('OrganisationEditor')}
        />
        <Divider />
        <ListRow
          icon="calendar-star"
          title="Public holidays"
          subtitle={STATE_LABELS[organisation.state] ?? 'No state chosen yet'}
          onPress={() => navigation.navigate('PublicHolidays')}
        />
      </Card>
      <AppearanceCard />
      <SignOutButton />
    </Screen>
  );
}
