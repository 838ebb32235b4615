import {addClient, addPro} from '../../server/people.js';
import {CLIENTS, PROS} from '../cast.js';

export default function people({app, tz, today, people, at}) {
  // Some of them do nothing for longer than a sign-in lasts.
  const staySignedIn = () =>
    app.services.db.updateTable('sessions').set({lastUsedAt: today}).execute();

  for (const [key, person] of Object.entries({...PROS, ...CLIENTS})) {
    at(person.joined, '06:00', async () => {
      people[key] = person.pro
        ? await addClient(app, people[person.pro], {...person, tz})
        : await addPro(app, {...person, tz});
      await staySignedIn();
    });
  }
}
