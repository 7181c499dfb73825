import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { zCreateParticipantRequest, zCreateUserRequest } from '../services/api/generated/schemas';
import { coordinatesTextSchema, formatCoordinates } from './coordinates';

const PHONE_MESSAGE = 'Enter a phone number, like 0491 570 006.';
const FIELD_MESSAGES = {
  name: 'Enter their name.',
  email: 'Enter a complete email address.',
  phone: PHONE_MESSAGE,
  address: 'Enter their address.',
  emergencyContactPhone: PHONE_MESSAGE,
  ndisNumber: 'An NDIS number has nine digits.',
};

function getFieldMessage({ code, maximum, path }) {
  return code === 'too_big'
    ? `Use ${maximum.toLocaleString('en-AU')} characters or fewer.`
    : FIELD_MESSAGES[path[0]];
}

/** Validates with `schema` after trimming each text. An empty text becomes null where the field allows it. */
function createResolver(schema) {
  function normaliseValue([name, value]) {
    const trimmedValue = typeof value === 'string' ? value.trim() : value;
    const isCleared = trimmedValue === '' && schema.shape[name].safeParse(null).success;
    return [name, isCleared ? null : trimmedValue];
  }
  const normaliseValues = (values) => Object.fromEntries(Object.entries(values).map(normaliseValue));
  return zodResolver(z.preprocess(normaliseValues, schema), { error: getFieldMessage });
}

export const newUserResolver = createResolver(zCreateUserRequest);
export const existingUserResolver = createResolver(zCreateUserRequest.omit({ active: true }));

export const participantResolver = createResolver(
  zCreateParticipantRequest.extend({ coordinates: coordinatesTextSchema }),
);

export const PARTICIPANT_CHARACTER_LIMITS = {
  supportSummary: zCreateParticipantRequest.shape.supportSummary.unwrap().maxLength,
  safetyAlerts: zCreateParticipantRequest.shape.safetyAlerts.unwrap().maxLength,
};

export function getUserFormValues(user) {
  return {
    name: user?.name ?? '',
    email: user?.email ?? '',
    phone: user?.phone ?? '',
    role: user?.role ?? 'worker',
    payrollId: user?.payrollId ?? '',
    screeningExpiryDate: user?.screeningExpiryDate ?? null,
    ...(!user && { active: false }),
  };
}

export function getParticipantFormValues(participant = {}) {
  return {
    name: participant.name ?? '',
    ndisNumber: participant.ndisNumber ?? '',
    address: participant.address ?? '',
    suburb: participant.suburb ?? '',
    coordinates: formatCoordinates(participant),
    safetyAlerts: participant.safetyAlerts ?? '',
    supportSummary: participant.supportSummary ?? '',
    emergencyContactName: participant.emergencyContactName ?? '',
    emergencyContactPhone: participant.emergencyContactPhone ?? '',
  };
}
