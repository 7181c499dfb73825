import {
  zCodeRequest,
  zCreateOrganisationRequest,
  zUpdateOrganisationRequest,
} from '../services/api/generated/schemas';
import { createFormResolver } from './formResolver';

const FIELD_MESSAGES = {
  email: 'Enter a complete email address.',
  name: 'Enter your organisation’s name.',
  coordinatorName: 'Enter your name.',
  timeZone: 'Choose a time zone.',
};

export const signInResolver = createFormResolver(zCodeRequest, FIELD_MESSAGES);
export const organisationResolver = createFormResolver(zUpdateOrganisationRequest, FIELD_MESSAGES);
export const newOrganisationResolver = createFormResolver(
  zCreateOrganisationRequest.omit({ code: true }),
  FIELD_MESSAGES,
);
