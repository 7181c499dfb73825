import { Card, Divider, ListRow, Screen } from '../../components';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { AccountCard } from '../../components/settings/AccountCard';
import { AppearanceCard } from '../../components/settings/AppearanceCard';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { useUnsentCount } from '../../hooks/useQueue';
import { formatCount } from '../../utils/text';

export function MoreScreen({ navigation }) {
  const unsentCount = useUnsentCount();

  return (
    <Screen title="More">
      <OfflineBanner message="You can still draft an incident report." />
      <AccountCard />
      <Card padded={false}>
        <ListRow
          icon="shield-alert-outline"
          title="Report incident"
          onPress={() => navigation.navigate('IncidentForm', {})}
        />
        <Divider />
        <ListRow
          icon="file-document-outline"
          title="My reports"
          onPress={() => navigation.navigate('MyReports')}
        />
        <Divider />
        <ListRow
          icon="calendar-remove-outline"
          title="Time off"
          onPress={() => navigation.navigate('TimeOff', {})}
        />
        <Divider />
        <ListRow
          icon={unsentCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline'}
          title="Unsent items"
          subtitle={
            unsentCount > 0 ? `${formatCount(unsentCount, 'item')} on this phone` : 'Nothing waiting to send'
          }
          onPress={() => navigation.navigate('UnsentItems')}
        />
      </Card>
      <AppearanceCard />
      <SignOutButton />
    </Screen>
  );
}
