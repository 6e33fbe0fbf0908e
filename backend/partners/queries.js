import { retire, visibleAt } from '../db/index.js';

const BATCH_SIZE = 500;

export function* inBatches(items) {
  const all = [...items];
  for (let start = 0; start < all.length; start += BATCH_SIZE) {
    yield all.slice(start, start + BATCH_SIZE);
  }
}

/** Every partner's rows, as `{ sourceKey, serial, ...row }`. */
export async function storedRows({ db, generation }) {
  const rows = await db
    .selectFrom('partner_rows')
    .select(['source_key', 'content', 'place_serial'])
    .where(visibleAt(generation))
    .orderBy('source_key')
    .orderBy('line')
    .execute();
  return rows.map(row => ({
    ...JSON.parse(row.content),
    sourceKey: row.source_key,
    serial: row.place_serial,
  }));
}

export async function retireRows(revision, rows) {
  for (const sourceKey of new Set(rows.map(row => row.sourceKey))) {
    const lines = rows
      .filter(row => row.sourceKey === sourceKey)
      .map(row => row.line);
    for (const batch of inBatches(lines)) {
      await revision.write(trx =>
        retire(trx, 'partner_rows', revision.generation, eb =>
          eb.and([eb('source_key', '=', sourceKey), eb('line', 'in', batch)]),
        ),
      );
    }
  }
}

export async function insertRows(revision, rows) {
  for (const batch of inBatches(rows)) {
    const values = batch.map(({ sourceKey, serial, ...row }) => ({
      source_key: sourceKey,
      line: row.line,
      content: JSON.stringify(row),
      place_serial: serial,
      born: revision.generation,
    }));
    await revision.write(trx =>
      trx.insertInto('partner_rows').values(values).execute(),
    );
  }
}

/** Live places whose indexed `column` has one of the values, without records. */
export const lookUpPlaces = ({ db, generation }, column, values) =>
  db
    .selectFrom('places')
    .select(['serial', 'name_key', `${column} as value`])
    .where(column, 'in', values)
    .where('removed', '=', 0)
    .where(visibleAt(generation))
    .execute();

export async function* entryBatches(revision, serials) {
  for (const batch of inBatches(serials)) {
    yield revision.entries(query => query.where('serial', 'in', batch));
  }
}
