import { useRef, useState } from 'react';

import { CLOCK_KIND_DISPLAY } from '../constants/labels/clockEvents';
import { useServices } from '../contexts/ServicesContext';
import { announceMessage } from '../services/device/screenReader';
import { getLocalTime } from '../utils/dateTime';
import { useLocationAccess } from './useLocationAccess';
import { useQueue } from './useQueue';
import { useTimeZone } from './useTimeZone';

const DOUBLE_TAP_GUARD_MS = 2000;

/**
 * Returns `recordClockEvent(shift, kind)` for all of a screen's clock buttons, and `failedKind`, the kind of
 * the last event if it could not be persisted. Taps are ignored for 2 s after an event, because the button
 * under the finger has become Clock out, or the next shift's Clock in.
 */
export function useClockRecorder() {
  const { clock, crashReporter, haptics } = useServices();
  const timeZone = useTimeZone();
  const enqueueClockEvent = useQueue((state) => state.enqueueClockEvent);
  const { accessStatus, requestAccess } = useLocationAccess();
  const isIgnoringTaps = useRef(false);
  const [failedKind, setFailedKind] = useState(null);

  function acceptTaps() {
    isIgnoringTaps.current = false;
  }

  async function recordClockEvent({ id: shiftId, participantName }, kind) {
    if (isIgnoringTaps.current) {
      return;
    }
    isIgnoringTaps.current = true;
    setFailedKind(null);
    try {
      await enqueueClockEvent({ shiftId, kind }, { participantName });
    } catch (error) {
      crashReporter.recordError(error, 'enqueueClockEvent');
      haptics.playError();
      setFailedKind(kind);
      acceptTaps();
      return;
    }

    setTimeout(acceptTaps, DOUBLE_TAP_GUARD_MS);
    haptics.playSuccess();
    const time = getLocalTime(clock.getCurrentTime(), timeZone);
    announceMessage(`${CLOCK_KIND_DISPLAY[kind].result} at ${time}`);
    if (accessStatus === 'undetermined') {
      requestAccess();
    }
  }

  return { recordClockEvent, failedKind };
}
