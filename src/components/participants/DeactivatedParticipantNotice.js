import { Notice, SaveNotice, useSnackbar } from '..';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSetParticipantActive } from '../../hooks/useParticipants';

export function DeactivatedParticipantNotice({ participant }) {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const activation = useSetParticipantActive(participant.id, {
    onSuccess: () => showSnackbar(`${participant.name} reactivated`),
  });
  const reactivateParticipant = () => activation.mutate(true);

  return (
    <>
      <Notice
        tone="neutral"
        icon="cancel"
        title="Deactivated"
        message="They can’t be rostered."
        action={{
          label: 'Reactivate',
          loading: activation.isPending,
          disabled: !isOnline,
          onPress: reactivateParticipant,
        }}
      />
      <SaveNotice error={activation.error} onRetry={reactivateParticipant} />
    </>
  );
}
