import { randomUUID } from 'node:crypto';
import { addVersionColumns, bytesType } from '../index.js';

const required = column => column.notNull();

async function createState(db) {
  await db.schema
    .createTable('store_state')
    .addColumn('id_prefix', 'text', column => column.primaryKey())
    .addColumn('generation', 'integer', required)
    .addColumn('staging', 'integer', required)
    .addColumn('next_serial', 'integer', required)
    .execute();
  await db
    .insertInto('store_state')
    .values({
      id_prefix: randomUUID().slice(0, -8),
      generation: 0,
      staging: 0,
      next_serial: 1,
    })
    .execute();
}

async function createPlaces(db) {
  await addVersionColumns(db.schema.createTable('places'))
    .addColumn('serial', 'integer', required)
    .addColumn('cell', 'integer', required)
    .addColumn('category_id', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('rule', 'integer', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lon', 'double precision', required)
    .addColumn('osm_id', 'text')
    .addColumn('name_key', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('domain', 'text')
    .addColumn('state', 'text')
    .addColumn('zip', 'text')
    .addColumn('import_id', 'integer')
    .addColumn('removed', 'integer', required)
    .addColumn('dropped', 'integer', required)
    .addColumn('facts', 'text', required)
    .addColumn('links', 'text', required)
    .addColumn('record', 'text', required)
    .execute();

  const index = (name, columns) =>
    db.schema.createIndex(`places_by_${name}`).on('places').columns(columns);
  await index('serial', ['serial', 'born']).unique().execute();
  await index('cell', ['cell']).execute();
  await index('category', ['category_id', 'cell']).execute();
  // The indexes for matching are made later, in places/lookupIndexes.js.
}

async function createReviews(db) {
  await db.schema
    .createTable('place_reviews')
    .addColumn('serial', 'integer', column => column.primaryKey())
    .addColumn('review', 'text', required)
    .execute();
  await db.schema
    .createTable('reviews_to_replay')
    .addColumn('serial', 'integer', required)
    .addColumn('cell', 'integer', required)
    .execute();
}

async function createCells(db) {
  await addVersionColumns(db.schema.createTable('cells'))
    .addColumn('key', 'integer', required)
    .addColumn('place_count', 'integer', required)
    .addColumn('packed', bytesType(db), required)
    .addColumn('plain', bytesType(db), required)
    .addUniqueConstraint('cells_by_key', ['key', 'born'])
    .execute();
  await addVersionColumns(db.schema.createTable('tallies'))
    .addColumn('level', 'integer', required)
    .addColumn('key', 'integer', required)
    .addColumn('categories', 'text', required)
    .addColumn('buckets', bytesType(db), required)
    .addUniqueConstraint('tallies_by_key', ['level', 'key', 'born'])
    .execute();
}

export async function up(db) {
  await createState(db);
  await createPlaces(db);
  await createReviews(db);
  await createCells(db);
}
