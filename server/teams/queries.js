import {prepared} from '../database/prepared.js';

const findTeamOfPro = prepared(`
  select t.id, t.name, t.owner_id,
    (select json_agg(json_build_object(
        'id', u.id, 'name', u.name, 'email', u.email,
        'sharedClientCount', (
          select count(*) from care_team theirs
          join care_team own using (client_id)
          where theirs.pro_id = u.id and own.pro_id = $1)
      ) order by u.name, u.id)
      from users u where u.team_id = t.id) as members,
    (select coalesce(json_agg(json_build_object(
        'id', id, 'email', email, 'expiresAt', iso(expires_at)) order by email), '[]')
      from team_invites where team_id = t.id and expires_at > $2) as invites,
    array(select distinct client_id from care_team join notes using (client_id)
      where pro_id = $1 and author_id = $1 and team_id is null) as private_note_client_ids
  from teams t where t.id = (select team_id from users where id = $1)`);

const findInvitesToEmail = prepared(`
  select i.id, t.name as team_name, u.name as invited_by_name, u.email as invited_by_email
  from team_invites i
  join teams t on t.id = i.team_id
  join users u on u.id = i.invited_by
  where i.email = $1 and i.expires_at > $2
  order by i.expires_at desc`);

/** Returns `{team, receivedInvites}`; `team` is null if `pro` is in none. */
export async function getTeamOverview({db, clock}, pro) {
  const now = clock.now();
  const [team = null] = await findTeamOfPro(db, pro.id, now);
  return {team, receivedInvites: await findInvitesToEmail(db, pro.email, now)};
}
