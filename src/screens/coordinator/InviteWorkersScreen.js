import { useState } from 'react';
import { z } from 'zod';

import {
  Button,
  Card,
  Divider,
  EmptyState,
  Icon,
  IconRow,
  ListRow,
  QueryList,
  SaveNotice,
  Screen,
  SectionTitle,
  SwitchRow,
  Tag,
  useSnackbar,
} from '../../components';
import { USER_STATUS_DISPLAY } from '../../constants/labels/people';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useInviteUsers, useUsers } from '../../hooks/useUsers';
import { zInvitationsRequest } from '../../services/api/generated/schemas';
import { getUserDisplayStatus, isPendingWorker } from '../../utils/peopleRows';
import { formatCount } from '../../utils/text';

const MAX_INVITE_COUNT = z.toJSONSchema(zInvitationsRequest.shape.userIds).maxItems;

function WorkerOption({ worker, isSelected, onPress }) {
  const checkbox = (
    <Icon
      name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={24}
      tone={isSelected ? 'primary' : 'secondary'}
    />
  );
  const displayStatus = getUserDisplayStatus(worker);

  return (
    <Card padded={false} role="checkbox" aria-checked={isSelected} onPress={onPress}>
      <ListRow title={worker.name} subtitle={worker.email} leading={checkbox}>
        {displayStatus !== 'not_invited' && <Tag {...USER_STATUS_DISPLAY[displayStatus]} />}
      </ListRow>
    </Card>
  );
}

export function InviteWorkersScreen({ navigation }) {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const query = useUsers();
  const invitation = useInviteUsers();
  const [shouldActivate, setShouldActivate] = useState(true);
  const [excludedIds, setExcludedIds] = useState(new Set());
  const workers = (query.data ?? []).filter(isPendingWorker).slice(0, MAX_INVITE_COUNT);
  const workerIds = workers.map(({ id }) => id);
  const selectedIds = workerIds.filter((id) => !excludedIds.has(id));
  const isAllSelected = selectedIds.length === workers.length;

  function toggleWorker(workerId) {
    const nextIds = new Set(excludedIds);
    if (!nextIds.delete(workerId)) {
      nextIds.add(workerId);
    }
    setExcludedIds(nextIds);
  }

  function inviteWorkers() {
    function finishInviting({ items }) {
      showSnackbar(`${formatCount(items.length, 'worker')} invited${shouldActivate ? ' and activated' : ''}`);
      navigation.goBack();
    }
    invitation.mutate({ userIds: selectedIds, activate: shouldActivate }, { onSuccess: finishInviting });
  }

  const header = (
    <>
      <Card>
        <IconRow icon="email-outline">Each worker is emailed how to sign in.</IconRow>
        <Divider />
        <SwitchRow
          label="Activate now"
          hint="They can sign in and be rostered straight away."
          value={shouldActivate}
          onChange={setShouldActivate}
        />
      </Card>
      <SectionTitle
        title="Pending workers"
        trailing={
          <Button
            variant="text"
            label={isAllSelected ? 'Select none' : 'Select all'}
            onPress={() => setExcludedIds(new Set(isAllSelected ? workerIds : []))}
          />
        }
      />
    </>
  );
  const footer = (
    <>
      <SaveNotice
        isOffline={!isOnline}
        error={invitation.error}
        errorTitle="Invites not sent"
        onRetry={inviteWorkers}
      />
      <Button
        icon="send-outline"
        label={
          selectedIds.length > 0
            ? `Invite ${formatCount(selectedIds.length, 'worker')}`
            : 'Select who to invite'
        }
        loading={invitation.isPending}
        disabled={!isOnline || selectedIds.length === 0}
        onPress={inviteWorkers}
      />
    </>
  );

  return (
    <Screen title="Invite workers" scrollable={false} footer={workers.length > 0 && footer}>
      <QueryList
        query={query}
        items={workers}
        hasOfflineBanner={workers.length > 0}
        header={workers.length > 0 && header}
        empty={
          <EmptyState
            icon="account-check-outline"
            tone="success"
            title="No pending workers"
            message="Workers you import or invite appear here until they’re activated."
          />
        }
        renderItem={({ item }) => (
          <WorkerOption
            worker={item}
            isSelected={!excludedIds.has(item.id)}
            onPress={() => toggleWorker(item.id)}
          />
        )}
      />
    </Screen>
  );
}
