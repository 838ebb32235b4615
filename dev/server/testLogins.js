import {completeSignIn} from '../../server/accounts/sessionTransport.js';
import {openPage} from '../../server/browserApp.js';
import {forbidden} from '../../server/errors.js';

/** Signs in to any account without a code. */
export default async function testLogins(app) {
  const {services} = app;
  const accounts = () =>
    services.db
      .selectFrom('users')
      .select(['id', 'name', 'email', 'role'])
      .where('deletionRequestedAt', 'is', null);

  app.get('/dev/logins', openPage, async () => ({
    items: await accounts().orderBy('role', 'desc').orderBy('name').execute(),
  }));

  app.post('/dev/login', openPage, async ({body}, reply) => {
    const user = await accounts()
      .where('email', '=', body.email)
      .executeTakeFirstOrThrow(forbidden);
    return completeSignIn(services, reply, user.id, body);
  });
}
