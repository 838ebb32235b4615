import {anyone} from '../policies.js';
import {androidStatements, appleAssociation} from './associations.js';

const tags = ['Server'];
const config = {access: anyone};

export default async function associationRoutes(app) {
  const {settings} = app.services;

  app.get(
    '/.well-known/apple-app-site-association',
    {config, schema: {tags, summary: 'The iOS app that belongs to this site'}},
    async () => appleAssociation(settings),
  );

  app.get(
    '/.well-known/assetlinks.json',
    {
      config,
      schema: {tags, summary: 'The Android app that belongs to this site'},
    },
    async () => androidStatements(settings),
  );
}
