import { zodResolver } from '@hookform/resolvers/zod';

import {
  zCodeRequest,
  zCreateOrganisationRequest,
  zUpdateOrganisationRequest,
} from '../services/api/generated/schemas';

const FIELD_MESSAGES = {
  email: 'Enter a complete email address.',
  name: 'Enter your organisation’s name.',
  coordinatorName: 'Enter your name.',
  timeZone: 'Choose a time zone.',
};

function getFieldMessage({ code, maximum, path }) {
  return code === 'too_big' ? `Use ${maximum} characters or fewer.` : FIELD_MESSAGES[path[0]];
}

/** Validates trimmed values with a generated request `schema`. Keyboards add a space after a suggestion. */
function createResolver(schema) {
  const resolveValues = zodResolver(schema, { error: getFieldMessage });
  return (values, ...resolverArguments) => {
    const trimmedEntries = Object.entries(values).map(([name, value]) => [name, value?.trim()]);
    return resolveValues(Object.fromEntries(trimmedEntries), ...resolverArguments);
  };
}

export const signInResolver = createResolver(zCodeRequest);
export const newOrganisationResolver = createResolver(zCreateOrganisationRequest.omit({ code: true }));
export const organisationResolver = createResolver(zUpdateOrganisationRequest);
