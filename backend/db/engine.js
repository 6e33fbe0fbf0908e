const writeQueues = new WeakMap();

/** The few operations that SQLite and PostgreSQL spell differently. */
export const engineOf = db => db.getExecutor().adapter.engine;

export const bytesType = db => engineOf(db).bytesType;

/** `column in (values)` as one parameter, so the list may have any length. */
export const isOneOf = (db, column, values) =>
  engineOf(db).isOneOf(column, values);

/**
 * A bulk insert that skips the query builder. `columns` maps names to SQL
 * types, and each row is an array in that order.
 */
export async function insertRows(trx, table, columns, rows) {
  if (rows.length) await engineOf(trx).insertRows(trx, table, columns, rows);
}

/** A transaction that no other writer overlaps, in this process or another. */
export function writeTransaction(db, work) {
  const engine = engineOf(db);
  const run = () =>
    db.transaction().execute(async trx => {
      await engine.lockForWriting(trx);
      return work(trx);
    });
  // Queueing here keeps waiting writers from using up the readers' connections.
  const result = (writeQueues.get(engine) ?? Promise.resolve()).then(run, run);
  writeQueues.set(engine, result);
  return result;
}
