import {dateIn} from '../../domain/dates.js';
import {awayNoticeOn} from '../../domain/messages/thread.js';
import {inTransaction} from '../database/transaction.js';
import {invalid} from '../errors.js';
import {announceThreadChange} from '../live/announce.js';

const NONE = {text: '', until: null};

const shows = ({clock}, pro, notice) =>
  awayNoticeOn(dateIn(clock.now(), pro.tz), notice) !== null;

export async function readAwayNotice(services, pro) {
  const notice = await services.db
    .selectFrom('users')
    .select(['awayNotice as text', 'awayUntil as until'])
    .where('id', '=', pro.id)
    .executeTakeFirstOrThrow();
  return shows(services, pro, notice) ? notice : NONE;
}

export const saveAwayNotice = (outer, pro, given) =>
  inTransaction(outer, async (services) => {
    const {db} = services;
    if (given.text && !shows(services, pro, given))
      throw invalid({until: 'Choose today or a later day.'});
    const notice = given.text ? given : NONE;
    await db
      .updateTable('users')
      .set({awayNotice: notice.text, awayUntil: notice.until})
      .where('id', '=', pro.id)
      .execute();
    const clients = await db
      .selectFrom('careTeam')
      .select('clientId')
      .where('proId', '=', pro.id)
      .execute();
    await announceThreadChange(
      services,
      ...clients.map(({clientId}) => clientId),
    );
    return notice;
  });
