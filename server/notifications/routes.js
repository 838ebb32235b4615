import {changesTo, z} from '../../domain/fields.js';
import {
  deviceTokenSchema,
  notificationSettingsSchema,
} from '../../domain/messages/schema.js';
import {noContent} from '../answers.js';
import {signedIn} from '../policies.js';
import {registerToken, withdrawToken} from './deviceTokens.js';
import {
  changeNotificationSettings,
  readNotificationSettings,
} from './settings.js';

const tags = ['Notifications'];
const config = {access: signedIn};

export default async function notificationRoutes(app) {
  const {services} = app;

  app.get(
    '/me/notifications',
    {
      config,
      schema: {
        tags,
        summary: 'What you are told of, how, and your quiet hours',
        response: {200: notificationSettingsSchema},
      },
    },
    ({user}) => readNotificationSettings(services, user),
  );

  app.patch(
    '/me/notifications',
    {
      config,
      schema: {
        tags,
        summary: 'Change your notification settings',
        body: changesTo(notificationSettingsSchema),
        response: {200: notificationSettingsSchema},
      },
    },
    ({user, body}) => changeNotificationSettings(services, user, body),
  );

  app.put(
    '/me/device-token',
    {
      config,
      schema: {
        tags,
        summary: 'Have this device’s pushes go to you until this sign-in ends',
        body: deviceTokenSchema,
        response: {
          200: deviceTokenSchema.extend({
            userId: z.string(),
            updatedAt: z.string(),
          }),
        },
      },
    },
    ({user, body}) => registerToken(services, user, body),
  );

  app.delete(
    '/me/device-token',
    {
      config,
      schema: {
        tags,
        summary: 'Say that pushes no longer reach this device',
        response: noContent,
      },
    },
    async ({user}, reply) => {
      await withdrawToken(services, user);
      return reply.code(204).send();
    },
  );
}
