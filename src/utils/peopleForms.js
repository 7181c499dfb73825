import { zCreateParticipantRequest, zCreateUserRequest } from '../services/api/generated/schemas';
import { coordinatesTextSchema, formatCoordinates } from './coordinates';
import { createFormResolver } from './formResolver';

const PHONE_MESSAGE = 'Enter a phone number, like 0491 570 006.';
const FIELD_MESSAGES = {
  name: 'Enter their name.',
  email: 'Enter a complete email address.',
  phone: PHONE_MESSAGE,
  address: 'Enter their address.',
  emergencyContactPhone: PHONE_MESSAGE,
  ndisNumber: 'An NDIS number has nine digits.',
};

const createResolver = (schema) => createFormResolver(schema, FIELD_MESSAGES);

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
