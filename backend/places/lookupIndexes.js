import { sql } from 'kysely';

const LOOKUP_COLUMNS = ['osm_id', 'name_key', 'phone', 'domain', 'zip'];

/**
 * The indexes by which imports and partner lists find places. A new database
 * gets them when it first looks one up: one sort after loading is far cheaper
 * than keeping them in order through millions of inserts.
 */
export async function createLookupIndexes({ write }) {
  for (const column of LOOKUP_COLUMNS) {
    await write(trx =>
      trx.schema
        .createIndex(`places_by_${column}`)
        .ifNotExists()
        .on('places')
        .column(column)
        .where(sql.ref(column), 'is not', null)
        .execute(),
    );
  }
}
