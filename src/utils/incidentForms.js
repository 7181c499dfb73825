/** Validation of the incident forms. The limits come from the generated request schemas. */
import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import {
  zAddIncidentUpdateRequest,
  zCreateIncidentRequest,
  zReportableCategory,
  zUpdateIncidentRequest,
} from '../services/api/generated/schemas';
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

const reportFields = zCreateIncidentRequest.shape;
const reviewFields = zUpdateIncidentRequest.shape;

function getFieldMessage({ code, maximum, path }) {
  return code === 'too_big'
    ? `Use ${maximum.toLocaleString('en-AU')} characters or fewer.`
    : FIELD_MESSAGES[path[0]];
}

function createResolver(schema) {
  return zodResolver(schema, { error: getFieldMessage });
}

function trimText(schema) {
  return z.string().trim().pipe(schema);
}

export function createReportResolver(clock) {
  return createResolver(
    zCreateIncidentRequest.omit({ id: true, shiftId: true }).extend({
      occurredAt: createInstantSchema(() => clock.getCurrentTime()),
      location: trimText(reportFields.location),
      description: trimText(reportFields.description),
      actionsTaken: trimText(reportFields.actionsTaken),
      witnesses: trimText(reportFields.witnesses),
    }),
  );
}

export const incidentUpdateResolver = createResolver(
  zAddIncidentUpdateRequest
    .extend({ body: trimText(zAddIncidentUpdateRequest.shape.body) })
    .refine(({ body, informedParties }) => body !== '' || informedParties.length > 0, {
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

export const closingResolver = createResolver(
  createAssessmentSchema({ outcome: trimText(reviewFields.outcome) }),
);

export function createCommissionRecordResolver(timeFieldName, clock) {
  return createResolver(
    z.object({
      [timeFieldName]: createInstantSchema(() => clock.getCurrentTime()),
      commissionReference: z
        .string()
        .transform((text) => text.trim() || null)
        .pipe(reviewFields.commissionReference),
    }),
  );
}
