import { visibleAt } from '../db/index.js';
import { RULES } from './decide.js';

const FEWEST_NAMESAKES = 10;
const BATCH_SIZE = 500;

const livePlaces = ({ db, generation }) =>
  db.selectFrom('places').where(visibleAt(generation)).where('removed', '=', 0);

/** Serials of places that ten or more share a name and an own domain with. */
async function namesakeRows(revision) {
  const groups = livePlaces(revision)
    .select(['name_key as shared_name', 'domain as shared_domain'])
    .where('domain', 'is not', null)
    .groupBy(['name_key', 'domain'])
    .having(eb => eb.fn.countAll(), '>=', FEWEST_NAMESAKES);
  return livePlaces(revision)
    .innerJoin(groups.as('namesakes'), join =>
      join
        .onRef('name_key', '=', 'shared_name')
        .onRef('domain', '=', 'shared_domain'),
    )
    .select(['serial', 'rule'])
    .where('rule', 'in', [RULES.namesakes, RULES.nothing])
    .execute();
}

async function setLink(revision, serials, hasNamesakes) {
  for (let start = 0; start < serials.length; start += BATCH_SIZE) {
    const batch = serials.slice(start, start + BATCH_SIZE);
    const entries = await revision.entries(query =>
      query.where('serial', 'in', batch),
    );
    await revision.save(
      entries.map(entry => ({
        ...entry,
        links: { ...entry.links, hasNamesakes },
      })),
    );
  }
}

/** Gives and withdraws the evidence of rule 6. */
export async function linkNamesakes(revision) {
  const rows = await namesakeRows(revision);
  const grouped = new Set(rows.map(row => row.serial));
  const flagged = await livePlaces(revision)
    .select('serial')
    .where('rule', '=', RULES.namesakes)
    .execute();
  await setLink(
    revision,
    rows.filter(row => row.rule === RULES.nothing).map(row => row.serial),
    true,
  );
  await setLink(
    revision,
    flagged.map(row => row.serial).filter(serial => !grouped.has(serial)),
    false,
  );
}
