import { getNextDeadline } from '../../../src/utils/incidentDeadlines';
import { buildPage } from '../responses';

export const UNREVIEWED_INCIDENT_FIELDS = {
  status: 'submitted',
  outcome: null,
  version: 1,
  reportableCategory: null,
  harmCaused: null,
  notifiedAt: null,
  fiveDayFormSubmittedAt: null,
  commissionReference: null,
  notificationDueAt: null,
  fiveDayFormDueDate: null,
  fiveDayFormDueAt: null,
};

function appendEvent(incident, event, { user, now, createId }) {
  incident.timeline.push({ id: createId(), actorName: user.name, createdAt: now.toISOString(), ...event });
  return incident;
}

function insertIncident(context) {
  const { body, user, now, getRecords, findRecord } = context;
  const incident = {
    ...UNREVIEWED_INCIDENT_FIELDS,
    ...body,
    participantName: findRecord('participants', body.participantId).name,
    reporterId: user.id,
    reporterName: user.name,
    createdAt: now.toISOString(),
    awareAt: now.toISOString(),
    photos: [],
    timeline: [],
  };
  getRecords('incidents').unshift(incident);
  return appendEvent(incident, { kind: 'reported' }, context);
}

function findIncident({ params, findRecord }) {
  return findRecord('incidents', params.incidentId);
}

export const incidentRoutes = [
  {
    method: 'GET',
    path: '/incidents',
    handle: ({ query, getRecords }) =>
      buildPage(
        getRecords('incidents').filter((incident) =>
          Object.entries(query).every(([name, value]) => incident[name] === value),
        ),
      ),
  },
  {
    method: 'POST',
    path: '/incidents',
    status: 201,
    handle: (context) =>
      context.getRecords('incidents').find(({ id }) => id === context.body.id) ?? insertIncident(context),
  },
  {
    method: 'GET',
    path: '/incidents/outstanding',
    handle: ({ getRecords }) =>
      buildPage(
        getRecords('incidents').filter(
          (incident) => incident.status === 'submitted' || getNextDeadline(incident),
        ),
      ),
  },
  {
    method: 'GET',
    path: '/incidents/export',
    handle: ({ getRecords }) => ['Incident id', ...getRecords('incidents').map(({ id }) => id)].join('\r\n'),
  },
  { method: 'GET', path: '/incidents/:incidentId', handle: findIncident },
  {
    method: 'PATCH',
    path: '/incidents/:incidentId',
    handle: (context) =>
      Object.assign(findIncident(context), context.body, { version: context.body.version + 1 }),
  },
  {
    method: 'POST',
    path: '/incidents/:incidentId/updates',
    status: 201,
    handle: (context) =>
      appendEvent(findIncident(context), { kind: 'update_added', ...context.body }, context),
  },
  {
    method: 'POST',
    path: '/incidents/:incidentId/photos',
    status: 201,
    handle(context) {
      const photo = {
        id: context.body.getAll('id')[0],
        fileName: 'photo.jpg',
        createdAt: context.now.toISOString(),
      };
      findIncident(context).photos.push(photo);
      return photo;
    },
  },
  {
    method: 'GET',
    path: '/incidents/:incidentId/photos/:photoId',
    // No pixels are stored: the app loads images through the `files` service, not through axios.
    handle: (context) => findIncident(context).photos.find(({ id }) => id === context.params.photoId),
  },
];
