function applyClockEvent(shift, { kind, source, deviceTime, serverTime }) {
  const effectiveTime = source === 'queued' ? deviceTime : serverTime;
  const changes =
    kind === 'in'
      ? { status: 'in_progress', clockedInAt: effectiveTime }
      : { status: 'completed', clockedOutAt: effectiveTime };
  Object.assign(shift, changes, { version: shift.version + 1 });
}

export const clockEventRoutes = [
  {
    method: 'POST',
    path: '/clock-events',
    status: 201,
    handle({ body, user, now, getRecords }) {
      const shift =
        getRecords('shifts').find(({ id, workerId }) => id === body.shiftId && workerId === user.id) ?? null;
      const storedEvent = getRecords('clockEvents').find(({ id }) => id === body.id);
      if (storedEvent) {
        return { ...storedEvent, shift };
      }

      const clockEvent = {
        lat: null,
        lng: null,
        accuracyMetres: null,
        ...body,
        workerId: user.id,
        serverTime: now.toISOString(),
        needsReview: shift === null,
        reviewReason: shift === null ? 'shift_reassigned' : null,
      };
      getRecords('clockEvents').push(clockEvent);
      if (!clockEvent.needsReview) {
        applyClockEvent(shift, clockEvent);
      }
      return { ...clockEvent, shift };
    },
  },
];
