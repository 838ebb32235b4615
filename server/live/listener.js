import {setTimeout as wait} from 'node:timers/promises';
import pg from 'pg';
import {LIVE_CHANNEL} from './announce.js';

const CHECK_EVERY_MS = 15_000;
const TIMEOUT_MS = 10_000;
const FIRST_RETRY_MS = 50;
const LONGEST_RETRY_MS = 3_000;

/**
 * Hears what every server process announces. PostgreSQL keeps nothing for a
 * listener that is away, so `onGap` is called after each reconnection.
 */
export async function listen({settings, log}, {onAnnouncement, onGap}) {
  let current = null;
  let stopped = false;

  async function connect() {
    const client = new pg.Client({
      connectionString: settings.databaseUrl,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    client.on('error', (err) => reconnect(client, err));
    client.on('notification', ({payload}) =>
      onAnnouncement(JSON.parse(payload)),
    );
    try {
      await client.connect();
      await client.query(`listen ${LIVE_CHANNEL}`);
      if (!stopped) current = client;
    } finally {
      if (current !== client) await client.end();
    }
  }

  async function reconnect(lost, err) {
    if (lost !== current) return;
    current = null;
    log.warn({err}, 'Live events wait for the database');
    await lost.end();
    for (let tries = 0; !current && !stopped; tries++) {
      await wait(Math.min(FIRST_RETRY_MS * 2 ** tries, LONGEST_RETRY_MS));
      await connect().catch((cause) =>
        log.debug({err: cause}, 'The database is still away'),
      );
    }
    if (!stopped) onGap();
  }

  await connect();
  // A connection that the network dropped in silence raises no error until it is used.
  const checking = setInterval(() => {
    const client = current;
    client
      ?.query(`listen ${LIVE_CHANNEL}`)
      .catch((err) => reconnect(client, err));
  }, CHECK_EVERY_MS);

  return async function stop() {
    const client = current;
    stopped = true;
    current = null;
    clearInterval(checking);
    await client?.end();
  };
}
