import {pauseSchema} from '../../domain/clients/pause.js';
import {archiveSchema} from '../../domain/clients/schema.js';
import {byId} from '../answers.js';
import {careTeam, clientAt} from '../policies.js';
import {clientAnswer} from './answers.js';
import {archiveClient, restoreClient} from './archiving.js';
import {endPause, pauseClient} from './pausing.js';
import {readClient} from './profile.js';

const onRecord = (schema) => ({
  config: {access: careTeam(clientAt('params.id'))},
  schema: {
    tags: ['Clients'],
    params: byId,
    response: {200: clientAnswer},
    ...schema,
  },
});

export default async function statusRoutes(app) {
  const {services} = app;
  const thenRead = (change) => async (request) => {
    await change(request);
    return readClient(services, request.user, request.client.id);
  };

  app.post(
    '/clients/:id/pause',
    onRecord({
      summary:
        'Pause a client; a week or more also puts their programme back, unless declined',
      body: pauseSchema,
    }),
    thenRead(({user, client, body}) =>
      pauseClient(services, user, client.id, body),
    ),
  );

  app.delete(
    '/clients/:id/pause',
    onRecord({summary: 'End a pause today, or call off one that hasn’t begun'}),
    thenRead(({client}) => endPause(services, client.id)),
  );

  app.post(
    '/clients/:id/archive',
    onRecord({summary: 'Archive a client', body: archiveSchema}),
    thenRead(({client, body}) =>
      archiveClient(services, client.id, body.outcome),
    ),
  );

  app.post(
    '/clients/:id/restore',
    onRecord({summary: 'Bring a client back from the archive'}),
    thenRead(({client}) => restoreClient(services, client.id)),
  );
}
