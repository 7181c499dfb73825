/** Validation of the incident forms. The limits come from the generated request schemas. */
import { z } from 'zod';

import {
  zAddIncidentUpdateRequest,
  zCreateIncidentRequest,
  zReportableCategory,
  zUpdateIncidentRequest,
} from '../services/api/generated/schemas';
import { createFormResolver } from './formResolver';
import { createInstantSchema } from './instantValue';

const FIELD_MESSAGES = {
  participantId: 'Choose the participant.',
  location: 'Say where it happened.',
  type: 'Choose the closest type.',
  severity: 'Choose how serious it was.',
  description: 'Describe what happened.',
  actionsTaken: 'Say what you did, or write “Nothing needed”.',
  reportableCategory: 'Choose an answer.',
  outcome: 'Write the outcome.',
};

const reviewFields = zUpdateIncidentRequest.shape;

function createResolver(schema) {
  return createFormResolver(schema, FIELD_MESSAGES);
}

export function createReportResolver(clock) {
  return createResolver(
    zCreateIncidentRequest.omit({ id: true, shiftId: true }).extend({
      occurredAt: createInstantSchema(() => clock.getCurrentTime()),
    }),
  );
}

export const incidentUpdateResolver = createResolver(
  zAddIncidentUpdateRequest.refine(({ body, informedParties }) => body !== '' || informedParties.length > 0, {
    path: ['body'],
    error: 'Write an update, or choose who was told.',
  }),
);

function createAssessmentSchema(otherFields) {
  return z
    .object({ reportableCategory: zReportableCategory, harmCaused: reviewFields.harmCaused, ...otherFields })
    .refine(
      ({ reportableCategory, harmCaused }) =>
        reportableCategory !== 'restrictive_practice' || harmCaused !== null,
      { path: ['harmCaused'], error: 'Choose an answer.' },
    );
}

export function createAssessmentResolver(incident) {
  const awareAt = createInstantSchema(
    () => incident.createdAt,
    'It can’t be later than when the report arrived.',
  );
  return createResolver(createAssessmentSchema({ awareAt }));
}

export const closingResolver = createResolver(createAssessmentSchema({ outcome: reviewFields.outcome }));

export function createCommissionRecordResolver(timeFieldName, clock) {
  return createResolver(
    z.object({
      [timeFieldName]: createInstantSchema(() => clock.getCurrentTime()),
      commissionReference: reviewFields.commissionReference,
    }),
  );
}
