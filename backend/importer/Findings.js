import Database from 'better-sqlite3';
import { fromMicro, toMicro } from '../../domain/cells.js';
import { cellKey } from '../places/index.js';

const SCHEMA = `
  PRAGMA journal_mode = OFF;
  PRAGMA page_size = 16384;
  PRAGMA cache_size = -65536;
  CREATE TABLE sites (
    key INTEGER PRIMARY KEY, isPlace INTEGER, nameKey TEXT, cell INTEGER,
    lat INTEGER, lon INTEGER, latReach INTEGER, lonReach INTEGER, state TEXT, json TEXT
  );
  CREATE TABLE closed (key INTEGER PRIMARY KEY);
  BEGIN;`;

const toFacts = ([lat, lon, state, json]) =>
  Object.assign(JSON.parse(json), {
    lat: fromMicro(lat),
    lon: fromMicro(lon),
    state,
  });

/**
 * The places found in one extract, in a scratch database that SQLite sorts on
 * disk and deletes by itself. Positions and reaches are in microdegrees.
 */
export class Findings {
  #db = new Database('').exec(SCHEMA);
  #insert = this.#db.prepare(
    'INSERT OR REPLACE INTO sites VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)',
  );
  #insertClosed = this.#db.prepare('INSERT OR IGNORE INTO closed VALUES (?)');
  #select = this.#db
    .prepare(
      'SELECT lat, lon, state, json FROM sites WHERE key = ? AND isPlace >= ?',
    )
    .raw();
  #update = this.#db.prepare('UPDATE sites SET json = ? WHERE key = ?');
  #delete = this.#db.prepare('DELETE FROM sites WHERE key = ?');

  /** `box` is the site's extent; a node's is a point. */
  addSite(
    { kind, key, nameKey, json },
    point,
    [west, south, east, north],
    state,
  ) {
    const lat = toMicro(point.lat);
    const lon = toMicro(point.lon);
    const reaches = [toMicro((north - south) / 2), toMicro((east - west) / 2)];
    const cell = cellKey({ lat: fromMicro(lat), lon: fromMicro(lon) });
    this.#insert.run(
      key,
      Number(kind === 'place'),
      nameKey,
      cell,
      lat,
      lon,
      ...reaches,
      state,
      json,
    );
  }

  addClosed(key) {
    this.#insertClosed.run(key);
  }

  closedKeys() {
    return this.#db.prepare('SELECT key FROM closed').pluck().all();
  }

  /** The facts of a place, or with `orBuilding` of any site; else undefined. */
  facts(key, { orBuilding = false } = {}) {
    const row = this.#select.get(key, Number(!orBuilding));
    return row && toFacts(row);
  }

  replaceFacts(key, { lat, lon, state, ...rest }) {
    this.#update.run(JSON.stringify(rest), key);
  }

  remove(key) {
    this.#delete.run(key);
  }

  /** Every site's outline, by name and then from south to north. */
  *sitesByName() {
    const rows = this.#db
      .prepare(
        'SELECT key, isPlace, nameKey, lat, lon, latReach, lonReach FROM sites ORDER BY nameKey, lat',
      )
      .raw()
      .iterate();
    for (const [key, isPlace, nameKey, lat, lon, latReach, lonReach] of rows) {
      yield { key, isPlace, nameKey, lat, lon, latReach, lonReach };
    }
  }

  /** Facts in cell order, so that neighbours get neighbouring serials. */
  *placesByCell() {
    const rows = this.#db
      .prepare(
        'SELECT lat, lon, state, json FROM sites WHERE isPlace ORDER BY cell, lat, key',
      )
      .raw()
      .iterate();
    for (const row of rows) yield toFacts(row);
  }

  countPlaces() {
    return this.#db
      .prepare('SELECT count(*) FROM sites WHERE isPlace')
      .pluck()
      .get();
  }

  close() {
    this.#db.close();
  }
}
