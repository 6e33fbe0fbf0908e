import { cellId } from '../../domain/cells.js';
import { retire, visibleAt } from '../db/index.js';
import { cutIntoTiles } from './tiles.js';

const TILES_PER_WRITE = 16;

export const removeBasemap = (revision, source) =>
  revision.write(trx =>
    retire(trx, 'basemap_tiles', revision.generation, eb =>
      eb('source', '=', source),
    ),
  );

/** Stores GeoJSON features in place of those saved under the same name. */
export async function saveBasemap(revision, source, features) {
  await removeBasemap(revision, source);
  const tiles = [...cutIntoTiles(features)];
  for (let start = 0; start < tiles.length; start += TILES_PER_WRITE) {
    const rows = tiles
      .slice(start, start + TILES_PER_WRITE)
      .map(([cell, parts]) => ({
        source,
        cell,
        features: parts.join(','),
        born: revision.generation,
      }));
    await revision.write(trx =>
      trx.insertInto('basemap_tiles').values(rows).execute(),
    );
  }
}

/** Comma-separated feature JSON for each stored tile of these cells. */
export async function findTiles(db, cells) {
  const rows = await db
    .selectFrom('basemap_tiles')
    .select('features')
    .where('cell', 'in', cells.map(cellId))
    .where(visibleAt())
    .orderBy('source')
    .orderBy('cell')
    .execute();
  return rows.map(row => row.features);
}
