import { zOrganisationResponse, zSessionResponse } from './generated/schemas';
import { sendRequest } from './httpClient';

export function createOrganisation(httpClient, data) {
  return sendRequest(httpClient, { method: 'POST', url: '/organisations', data, schema: zSessionResponse });
}

export function updateOrganisation(httpClient, data) {
  return sendRequest(httpClient, {
    method: 'PATCH',
    url: '/organisation',
    data,
    schema: zOrganisationResponse,
  });
}
