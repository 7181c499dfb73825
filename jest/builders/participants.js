import { ORGANISATION } from '../fixtures';

/** The default participant is the one that `buildShift` refers to. */
export function buildParticipant(fields) {
  return {
    id: '00000000-0000-4000-b000-000000000001',
    orgId: ORGANISATION.id,
    name: 'Oliver Tran',
    supportSummary: 'Uses a picture board.',
    safetyAlerts: '',
    address: '14 Banksia St, Marrickville',
    suburb: 'Marrickville',
    lat: null,
    lng: null,
    emergencyContactName: null,
    emergencyContactPhone: null,
    ndisNumber: null,
    active: true,
    ...fields,
  };
}
