import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionTile, Columns, Notice } from '..';
import { SCREENING_EXPIRED_DISPLAY } from '../../constants/labels/people';
import { SHIFT_STATUS_DISPLAY } from '../../constants/labels/shiftStatus';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getDisplayStatus } from '../../utils/shiftStatus';
import { CantAttendSheet } from '../cover/CantAttendSheet';
import { CancelShiftSheet } from './CancelShiftSheet';

const STATUS_MESSAGES = {
  unfilled: 'No one is rostered on this shift yet.',
  needs_cover: 'The rostered worker can’t attend.',
  not_covered: 'This shift ended with no worker.',
};

/** What needs attention on an editable `shift`, and its actions other than saving and deleting. */
export function ShiftActions({ shift, onDuplicate, onCancelled }) {
  const navigation = useNavigation();
  const status = getDisplayStatus(shift, useCurrentTime());
  const [openSheet, setOpenSheet] = useState(null);
  const { label, icon, tone } = SHIFT_STATUS_DISPLAY[status];
  const closeSheet = () => setOpenSheet(null);

  function openCover() {
    closeSheet();
    navigation.popTo('Tabs', { screen: 'Cover', params: { shiftId: shift.id } });
  }

  return (
    <>
      {status !== 'scheduled' && (
        <Notice tone={tone} icon={icon} title={label} message={STATUS_MESSAGES[status]} />
      )}
      {shift.screeningExpired && (
        <Notice
          tone="danger"
          icon={SCREENING_EXPIRED_DISPLAY.icon}
          title={SCREENING_EXPIRED_DISPLAY.label}
          message={`This shift is after ${shift.workerName}’s NDIS worker screening expiry date.`}
        />
      )}
      <Columns gap="sm">
        {status === 'scheduled' && (
          <ActionTile
            icon="calendar-remove-outline"
            label="Can’t attend"
            onPress={() => setOpenSheet('cantAttend')}
          />
        )}
        {['unfilled', 'needs_cover'].includes(status) && (
          <ActionTile icon="account-switch-outline" label="Find cover" onPress={openCover} />
        )}
        <ActionTile icon="content-copy" label="Duplicate" onPress={onDuplicate} />
        <ActionTile icon="cancel" tone="danger" label="Cancel shift" onPress={() => setOpenSheet('cancel')} />
      </Columns>
      <CantAttendSheet
        shift={shift}
        visible={openSheet === 'cantAttend'}
        onDismiss={closeSheet}
        onRecorded={openCover}
      />
      {openSheet === 'cancel' && (
        <CancelShiftSheet shift={shift} onDismiss={closeSheet} onCancelled={onCancelled} />
      )}
    </>
  );
}
