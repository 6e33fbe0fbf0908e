import { parse } from 'csv-parse/sync';
import { createHash } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';

const DATA = new URL('../data/', import.meta.url);
const RULES = new URL('./', import.meta.url);
// The day the research was compiled, for rows whose source gives no full date.
const COMPILED_ON = '2027-01-06';
const PRECISION_BY_LENGTH = { 4: 'year', 7: 'month', 10: 'day' };
const NAME_LIST = new Intl.ListFormat('en-GB');

const readText = file => readFileSync(new URL(file, DATA), 'utf8');
const readRows = file =>
  parse(readText(file), { columns: true, bom: true, skip_empty_lines: true });
const readLines = file =>
  readText(file)
    .split(/\r?\n/)
    .filter(line => line && !line.startsWith('#'));
const listOf = cell =>
  cell
    .split(';')
    .map(item => item.trim())
    .filter(Boolean);

function toResearchedBrand(row) {
  return {
    name: row.brand,
    wikidata: row.brand_wikidata || null,
    domains: listOf(row.domains),
    states: listOf(row.states),
    kind: row.category,
    matchBy: row.match_by,
    ownership: {
      ownershipStatus: row.status,
      ownerName: NAME_LIST.format(listOf(row.owner)),
      ownerVia: row.via || null,
      ownerStake: row.stake,
      ownershipChangedAt: row.since ? `${row.since}-01-01`.slice(0, 10) : null,
      ownershipChangedPrecision: PRECISION_BY_LENGTH[row.since.length] ?? null,
      ownershipScope: 'brand',
      brandName: row.brand,
      sources: [
        {
          sourceType: 'public_research',
          sourceName: row.source_name,
          url: row.source_url || null,
          retrievedAt:
            row.source_date.length === 10 ? row.source_date : COMPILED_ON,
        },
      ],
    },
  };
}

export function readShippedFacts() {
  const { chains, generatedOn } = JSON.parse(readText('store-chains.json'));
  return {
    researched: readRows('brand-owners.csv').map(toResearchedBrand),
    spellings: new Map(
      readRows('brand-spellings.csv').map(row => [
        row.brand,
        listOf(row.spellings),
      ]),
    ),
    banners: readRows('local-banners.csv'),
    chains,
    chainsListedOn: generatedOn,
    commonNames: readLines('common-names.txt'),
    borrowedNames: readLines('borrowed-names.txt'),
    productBrands: readLines('product-brands.txt'),
  };
}

/** Changes whenever the shipped facts do, or the rules that read them. */
export function factsFingerprint() {
  const hash = createHash('sha256');
  for (const folder of [DATA, RULES]) {
    for (const file of readdirSync(folder).sort()) {
      hash.update(readFileSync(new URL(file, folder)));
    }
  }
  return hash.digest('hex');
}
