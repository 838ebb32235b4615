export const listExercises = ({db}, pro) =>
  db
    .selectFrom('exercises')
    .selectAll()
    .where('ownerProId', '=', pro.id)
    .where('deletedAt', 'is', null)
    .orderBy('name')
    .execute();

export const createExercise = ({db}, pro, fields) =>
  db
    .insertInto('exercises')
    .values({...fields, ownerProId: pro.id})
    .returningAll()
    .executeTakeFirstOrThrow();
