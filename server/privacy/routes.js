import {completeSignOut} from '../accounts/sessionTransport.js';
import {byId, noContent} from '../answers.js';
import {describeAttachment, sendAttachment} from '../attachments.js';
import {careTeam, clientAt, signedIn} from '../policies.js';
import {requestDeletion} from './deletion.js';
import {exportOwnData, exportRecord} from './export.js';

const tags = ['Account'];
const config = {access: signedIn};

const EXPORT_FILE_NAME = 'stepwell.zip';

export default async function privacyRoutes(app) {
  const {services} = app;

  app.get(
    '/me/export',
    {
      config,
      schema: {
        tags,
        summary: 'Your records and media, as a zip',
        response: describeAttachment('zip'),
      },
    },
    async ({user}, reply) =>
      sendAttachment(
        reply,
        EXPORT_FILE_NAME,
        await exportOwnData(services, user),
      ),
  );

  app.get(
    '/clients/:id/export',
    {
      config: {access: careTeam(clientAt('params.id'))},
      schema: {
        tags: ['Privacy'],
        summary: 'A client’s whole record and its photos, as a zip',
        params: byId,
        response: describeAttachment('zip'),
      },
    },
    async ({user, client}, reply) =>
      sendAttachment(
        reply,
        EXPORT_FILE_NAME,
        await exportRecord(services, user, client.id),
      ),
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
      return completeSignOut(reply);
    },
  );
}
