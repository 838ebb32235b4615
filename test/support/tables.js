/** Every row of every table, the job queue's too, as JSON text by table name. */
export async function readEveryTable({services: {pool}}) {
  const {rows: tables} = await pool.query(`
    select format('%I.%I', schemaname, tablename)::regclass::text as name
    from pg_tables where schemaname in ('public', 'graphile_worker') order by 1`);
  const contents = {};
  for (const {name} of tables) {
    const {rows} = await pool.query(
      `select to_json(whole)::text as json from ${name} whole order by 1`,
    );
    contents[name] = rows.map(({json}) => json);
  }
  return contents;
}
