/** The professionals on a client's care team, in the order they were added. */
export const listCareTeam = ({db}, clientId) =>
  db
    .selectFrom('careTeam')
    .innerJoin('users', 'users.id', 'careTeam.proId')
    .select(['id', 'name', 'role', 'clinicName', 'clinicPhone'])
    .where('clientId', '=', clientId)
    .orderBy('addedAt')
    .execute();
