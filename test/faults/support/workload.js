// The accounts and their devices, and a history of all that they submit.
import {randomUUID} from 'node:crypto';
import times from 'lodash/times.js';
import {addDays, dateIn} from '../../../domain/dates.js';
import {getThreadLane} from '../../../src/store/messages/unsent.js';
import {PHOTO} from '../../app/support/connectedDevice.js';
import {addProgramme, logOf} from '../../support/records.js';
import {uniqueEmail} from '../../support/server.js';
import {waitUntil} from '../../support/waitUntil.js';
import {startSimulatedDevice} from './simulatedDevice.js';

// Every log is over 90 days old, so each inactivity rule is due once for each client.
const PROGRAMME_AGE_DAYS = 200;
const LOGGED_DAY_COUNT = 100;

/** A zone where it is now about noon, so that no result depends on the hour of the run. */
function getMiddayTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

async function createCaseload(api, clientCount) {
  const pro = await api.addPro();
  const today = dateIn(new Date().toISOString(), 'UTC');
  return Promise.all(
    times(clientCount, async () => {
      const client = await api.addClient(pro, getMiddayTimeZone());
      const programme = await addProgramme(pro, client, {
        startDate: addDays(today, -PROGRAMME_AGE_DAYS),
        weeks: 52,
        weekdays: [1, 3, 5],
      });
      // Without a log, inactivity would count from today, when the client joined.
      await client.post('/logs', logOf(programme, programme.startDate));
      return {pro, client, programme};
    }),
  );
}

function buildLog({programme}, index) {
  const dueDate = addDays(programme.startDate, index % LOGGED_DAY_COUNT);
  const payload = logOf(programme, dueDate, {
    pain: index % 11,
    comment: `Item ${index}`,
  });
  return {id: payload.id, kind: 'log', lane: payload.id, payload};
}

const buildMessage = ({client: {threadId}}, index, photo) => ({
  id: randomUUID(),
  kind: 'message',
  lane: getThreadLane(threadId),
  payload: {threadId, text: `Item ${index}`, photo},
});

export function createWorkload({api, deviceUrl, queryRows}) {
  const history = {
    items: [],
    confirmedIds: new Set(),
    errorCodes: [],
    ruleTexts: [],
    invitedEmails: [],
  };
  const records = [];
  const pros = [];
  const devicesByUser = new Map();
  const getDevices = () => [...devicesByUser.values()];

  return {
    history,
    records,
    getDevices,

    async startDevices({proCount, clientsPerPro}) {
      while (pros.length < proCount) {
        records.push(...(await createCaseload(api, clientsPerPro)));
        pros.push(records.at(-1).pro);
      }
      for (const user of [...pros, ...records.map(({client}) => client)]) {
        const device = await startSimulatedDevice(deviceUrl, user, history);
        devicesByUser.set(user, device);
      }
    },

    /** Adds an item of the schedule to its sender's outbox. */
    async submitItem({recordIndex, sender, kind, hasPhoto}) {
      const record = records[recordIndex];
      const index = history.items.length;
      const item =
        kind === 'log'
          ? buildLog(record, index)
          : buildMessage(record, index, hasPhoto ? PHOTO : null);
      await devicesByUser.get(record[sender]).addItem(item);
      history.items.push({...item, record, sender});
    },

    /** Gives every professional an inactivity rule with a new threshold. */
    async addRule() {
      const thresholdDays = history.ruleTexts.length + 1;
      const messageTemplate = `Rule ${thresholdDays}`;
      const rule = {type: 'inactivity', thresholdDays, messageTemplate};
      await Promise.all(pros.map((pro) => pro.post('/rules', rule)));
      history.ruleTexts.push(messageTemplate);
    },

    waitForRules: () =>
      waitUntil('every rule has fired for every client', async () => {
        const [{count}] = await queryRows(
          'select count(*) from engagement_events',
        );
        return count >= history.ruleTexts.length * records.length;
      }),

    async queueInviteEmail() {
      const email = uniqueEmail('invited');
      await pros[0].post('/imports', {
        people: [{name: 'Ada Moss', email}],
        sendEmails: true,
      });
      history.invitedEmails.push(email);
    },

    async readStoredItems() {
      const reads = getDevices().map((device) => device.readStoredItems());
      return (await Promise.all(reads)).flat();
    },

    close: () => Promise.all(getDevices().map((device) => device.close())),
  };
}
