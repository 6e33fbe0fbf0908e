import { addVersionColumns } from '../index.js';

export async function up(db) {
  await addVersionColumns(
    db.schema
      .createTable('imports')
      .addColumn('id', 'integer', column => column.notNull())
      .addColumn('name', 'text', column => column.notNull())
      .addColumn('data_time', 'text')
      .addColumn('imported_at', 'text', column => column.notNull())
      .addColumn('serials', 'text', column => column.notNull()),
  ).execute();

  await addVersionColumns(
    db.schema
      .createTable('basemap_tiles')
      .addColumn('source', 'text', column => column.notNull())
      .addColumn('cell', 'text', column => column.notNull())
      .addColumn('features', 'text', column => column.notNull()),
  ).execute();
  await db.schema
    .createIndex('basemap_tiles_cell')
    .on('basemap_tiles')
    .column('cell')
    .execute();
}
