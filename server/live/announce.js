// Tells every server process what happened, once the transaction commits. The
// payload is {userIds, event}. PostgreSQL refuses 8,000 bytes, so events hold ids.
import {prepared} from '../database/prepared.js';

export const LIVE_CHANNEL = 'stepwell_live';

/**
 * SQL that announces the JSON `event` to the client `clientId` and their care
 * team. A busy write includes it in its own statement, to save a round trip.
 */
export const buildAnnouncementSql = (clientId, event) => `(
  select pg_notify('${LIVE_CHANNEL}', json_build_object(
    'userIds', array_remove(
      array(select pro_id from care_team where client_id = c.id) || c.user_id, null),
    'event', ${event})::text)
  from clients c where c.id = ${clientId})`;

const notifyThoseConcerned = prepared(`
  select ${buildAnnouncementSql(`(event->>'clientId')::uuid`, 'event')}
  from json_array_elements($1) event`);

const notify = prepared(`select pg_notify('${LIVE_CHANNEL}', $1)`);

/** Each event, `{type, clientId, …}`, goes to that client and their care team. */
export const announce = ({db}, events) =>
  notifyThoseConcerned(db, JSON.stringify(events));

export const announceTo = ({db}, userIds, event) =>
  notify(db, JSON.stringify({userIds, event}));

export const buildChangeEvent = (clientId) => ({
  type: 'record.changed',
  clientId,
});

/** Has every open app that shows these clients fetch them again. */
export const announceChange = (services, ...clientIds) =>
  announce(services, clientIds.map(buildChangeEvent));

/** Has every open app that shows these clients' threads fetch their members again. */
export const announceThreadChange = (services, ...clientIds) =>
  announce(
    services,
    clientIds.map((clientId) => ({type: 'thread.changed', clientId})),
  );
