import { addVersionColumns } from '../index.js';

export async function up(db) {
  const table = db.schema
    .createTable('addresses')
    .addColumn('cell', 'integer', column => column.notNull())
    .addColumn('band', 'integer', column => column.notNull())
    .addColumn('kind', 'text', column => column.notNull())
    .addColumn('term', 'text', column => column.notNull())
    .addColumn('name', 'text', column => column.notNull())
    .addColumn('city', 'text')
    .addColumn('state', 'text')
    .addColumn('lat', 'double precision', column => column.notNull())
    .addColumn('lon', 'double precision', column => column.notNull())
    .addColumn('place_count', 'integer', column => column.notNull())
    .addColumn('houses', 'text');
  await addVersionColumns(table).execute();

  await db.schema
    .createIndex('addresses_by_cell')
    .on('addresses')
    .columns(['cell', 'term'])
    .execute();
  await db.schema
    .createIndex('addresses_by_term')
    .on('addresses')
    .columns(['band', 'kind', 'term'])
    .execute();
}
