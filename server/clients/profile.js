import {shownName} from '../accounts/shownName.js';
import {prepared} from '../database/prepared.js';
import {forbidden} from '../errors.js';
import {findInviteOf} from '../invites/queries.js';
import {changeRecord, updateClient} from './records.js';
import {findSummary} from './summaries.js';

const findDetails = prepared(`
  select precautions, phone, onset_kind, onset_date,
    (select coalesce(json_agg(
        json_build_object('id', u.id, 'name', u.name) order by added_at, u.name), '[]')
      from care_team join users u on u.id = pro_id
      where client_id = c.id and u.deletion_requested_at is null) as care_team,
    (select coalesce(json_agg(json_build_object(
        'stage', s.stage, 'changedAt', iso(changed_at),
        'changedByName', ${shownName('changed_by')}) order by s.id desc), '[]')
      from stage_changes s where client_id = c.id) as stage_history
  from clients c where id = $1`);

const FOR_THE_CARE_TEAM_ONLY = {attention: [], outcome: null};

export async function readClient(services, user, clientId) {
  const [summary, [details]] = await Promise.all([
    findSummary(services, user, clientId),
    findDetails(services.db, clientId),
  ]);
  if (!summary || !details) throw forbidden();
  return {
    ...summary,
    ...details,
    invite:
      summary.status === 'invited'
        ? await findInviteOf(services, clientId)
        : null,
    ...(user.role === 'client' && FOR_THE_CARE_TEAM_ONLY),
  };
}

export const changeProfile = (outer, pro, clientId, changes) =>
  changeRecord(outer, clientId, async (services, client) => {
    const {stage = client.stage} = changes;
    await updateClient(services, clientId, {...changes, stage});
    if (stage === client.stage) return;
    await services.db
      .insertInto('stageChanges')
      .values({
        clientId,
        stage,
        changedAt: services.clock.now(),
        changedBy: pro.id,
      })
      .execute();
  });

/** Hides one occasion of an attention reason from the whole care team. */
export const dismissReason = (outer, clientId, {type, occasion}) =>
  changeRecord(outer, clientId, (services, {dismissed}) =>
    updateClient(services, clientId, {
      dismissed: {...dismissed, [type]: occasion},
    }),
  );
