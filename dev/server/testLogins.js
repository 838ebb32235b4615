import plugin from 'fastify-plugin';
import {answerSignIn} from '../../server/accounts/sessions.js';
import {openPage} from '../../server/browserApp.js';
import {forbidden} from '../../server/errors.js';

const forFrames = (cookie) =>
  cookie.replace(/SameSite=\w+/, 'SameSite=None; Secure; Partitioned');

/** Signs in to any account without a code. */
export default plugin(async function testLogins(app) {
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
    return answerSignIn(services, reply, user.id, body);
  });

  // The /dev page frames the app from pro.localhost and client.localhost, which
  // browsers count as other sites.
  app.addHook('onSend', async (request, reply) => {
    const cookies = reply.getHeader('set-cookie');
    if (!cookies || !request.hostname.endsWith('.localhost')) return;
    reply
      .removeHeader('set-cookie')
      .header('set-cookie', [cookies].flat().map(forFrames));
  });
});
