/** Runs `work` with services whose `db` is a transaction, joining one under way. */
export const inTransaction = (services, work) =>
  services.db.isTransaction
    ? work(services)
    : services.db.transaction().execute((db) => work({...services, db}));
