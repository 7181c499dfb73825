import { Button, Card, Divider, IconRow, Row, SaveNotice, Tag, useSnackbar } from '..';
import { USER_STATUS_DISPLAY } from '../../constants/labels/people';
import { useServices } from '../../contexts/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useTimeZone } from '../../hooks/useTimeZone';
import { useInviteUser, useSetUserActive } from '../../hooks/useUsers';
import { formatTimestamp } from '../../utils/dateTimeFormat';
import { getUserDisplayStatus } from '../../utils/peopleRows';
import { PersonHeading } from './PersonHeading';

function InviteRow({ user }) {
  const { clock } = useServices();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const invitation = useInviteUser(user.id);
  const sendInvite = () =>
    invitation.mutate(undefined, { onSuccess: () => showSnackbar(`Invite sent to ${user.email}`) });
  const action = {
    label: user.invitedAt ? 'Resend invite' : 'Send invite',
    loading: invitation.isPending,
    disabled: !isOnline,
    onPress: sendInvite,
  };

  return (
    <>
      <IconRow icon="email-outline" action={action}>
        {user.invitedAt
          ? `Invited ${formatTimestamp(user.invitedAt, clock.getCurrentTime(), timeZone)}`
          : 'No invite sent'}
      </IconRow>
      <SaveNotice error={invitation.error} onRetry={sendInvite} />
    </>
  );
}

/** A user's status, with the actions that take effect at once: call, invite and activate. */
export function UserStatusCard({ user, isCurrentUser }) {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const callPhone = usePhoneCall();
  const activation = useSetUserActive(user.id);
  const activateUser = () =>
    activation.mutate(true, { onSuccess: () => showSnackbar(`${user.name} can now sign in`) });

  return (
    <Card featured>
      <PersonHeading name={user.name}>
        <Row>
          <Tag {...USER_STATUS_DISPLAY[getUserDisplayStatus(user)]} />
        </Row>
      </PersonHeading>
      {user.status !== 'deactivated' && !isCurrentUser && (
        <>
          <Divider />
          {user.phone && (
            <IconRow icon="phone-outline" action={{ label: 'Call', onPress: () => callPhone(user.phone) }}>
              {user.phone}
            </IconRow>
          )}
          {user.phone && <Divider />}
          <InviteRow user={user} />
        </>
      )}
      <SaveNotice error={activation.error} onRetry={activateUser} />
      {!user.active && (
        <Button
          icon="account-check-outline"
          label={user.status === 'pending' ? 'Activate' : 'Reactivate'}
          loading={activation.isPending}
          disabled={!isOnline}
          onPress={activateUser}
        />
      )}
    </Card>
  );
}
