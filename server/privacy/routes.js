import {answerSignOut} from '../accounts/sessions.js';
import {byId, noContent} from '../answers.js';
import {careTeam, clientAt, signedIn} from '../policies.js';
import {requestDeletion} from './deletion.js';
import {exportOwnData, exportRecord} from './export.js';

const tags = ['Account'];
const config = {access: signedIn};

const sendZip = (reply, zip) =>
  reply
    .type('application/zip')
    .header('content-disposition', 'attachment; filename="stepwell.zip"')
    .send(zip);

export default async function privacyRoutes(app) {
  const {services} = app;

  app.get(
    '/me/export',
    {config, schema: {tags, summary: 'Your records and media, as a zip'}},
    async ({user}, reply) =>
      sendZip(reply, await exportOwnData(services, user)),
  );

  app.get(
    '/clients/:id/export',
    {
      config: {access: careTeam(clientAt('params.id'))},
      schema: {
        tags: ['Privacy'],
        summary: 'A client’s whole record and its photos, as a zip',
        params: byId,
      },
    },
    async ({user, client}, reply) =>
      sendZip(reply, await exportRecord(services, user, client.id)),
  );

  app.post(
    '/me/deletion',
    {
      config,
      schema: {
        tags,
        summary: 'Close your account now, and have its data erased in 28 days',
        response: noContent,
      },
    },
    async ({user}, reply) => {
      await requestDeletion(services, user);
      return answerSignOut(reply);
    },
  );
}
