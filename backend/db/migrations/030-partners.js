import { addVersionColumns } from '../index.js';

export async function up(db) {
  await addVersionColumns(
    db.schema
      .createTable('partner_rows')
      .addColumn('source_key', 'text', column => column.notNull())
      .addColumn('line', 'integer', column => column.notNull())
      .addColumn('content', 'text', column => column.notNull())
      .addColumn('place_serial', 'integer'),
  ).execute();
  await db.schema
    .createIndex('partner_rows_by_source')
    .on('partner_rows')
    .columns(['source_key', 'line'])
    .execute();

  await addVersionColumns(
    db.schema
      .createTable('ownership_facts')
      .addColumn('fingerprint', 'text', column => column.notNull()),
  ).execute();
}
