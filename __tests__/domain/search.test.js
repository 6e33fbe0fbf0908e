import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { boxContains, cellAt, cellBox, cellId } from '../../domain/cells.js';
import { boxAround, rankByDistance } from '../../domain/distance.js';
import {
  areaCells,
  createPlaceIndex,
  isKindOfBusiness,
  quartersOf,
  searchScope,
  splitByOwnership,
} from '../../domain/search/index.js';
import { splitHouseNumber } from '../../domain/search/streets.js';
import { matchCost, parseQuery } from '../../domain/search/words.js';

const SEEDED = { seed: 5, numRuns: 150 };
const origin = { lat: 40, lon: -100 };
const where = { origin, scope: boxAround(origin, 25) };

/** Places from `[name, categoryId, street, more]`, each farther than the last. */
const placesOf = rows =>
  rows.map(([name, categoryId = 'other', street = null, more], position) => ({
    id: `place-${position}`,
    name,
    categoryId,
    street,
    keywords: [],
    lat: origin.lat + (position + 1) / 1000,
    lon: origin.lon,
    ownershipStatus: 'independent_unverified',
    ...more,
  }));

function indexOf(places) {
  const index = createPlaceIndex();
  places.forEach(index.add);
  return index;
}

const namesIn = rows => rows.map(row => row.place.name);

const town = indexOf(
  placesOf([
    ['Velvet Lounge', 'bar', '3 Elm Street'],
    ['Veterans Barber', 'salon'],
    ['Circle K', 'convenience', '9 Kent Street'],
    ['Hard Luck Cafe', 'restaurant'],
    ['Morning Owl', 'cafe', '20 East Alder Avenue'],
    ['Café Olé', 'cafe', '22 West Alder Avenue'],
    ['Squeeze', 'juice'],
    ['Pearl House', 'bubble_tea'],
    ['Taqueria El Farolito', 'restaurant'],
    ['Dr. Amin', 'dentist', '1400 K Street'],
    ["Marlo's Deli", 'deli'],
    ['Fern & Finch', 'florist', '5 Oak St.'],
    ['Phở Lân', 'restaurant', '7 West 34th Street', { keywords: ['noodle'] }],
    ['Kauaʻi Cycles', 'bike', '2 West 134th Street'],
    ['Oak Bakery', 'bakery', '8 Elm Street'],
    ['Crumb', 'bakery', '350 5th Avenue'],
    ['Green Basket', 'grocer'],
    ['Chapter Book Store', 'books'],
    ['Paws Clinic', 'vet'],
    ['Elm Vet', 'vet', null, { ownershipStatus: 'private_equity' }],
    ['The Anchor', 'bar'],
  ]),
);
const find = text => namesIn(town.search(text, where));

describe('a query finds exactly', () => {
  const cases = [
    ['boba tee', ['Pearl House']],
    ['buble', ['Pearl House']],
    ['taquria', ['Taqueria El Farolito']],
    ['dentsit', ['Dr. Amin']],
    ['fern and finch', ['Fern & Finch']],
    ['pho lan', ['Phở Lân']],
    ['kauai', ['Kauaʻi Cycles']],
    ['grocery store', ['Green Basket']],
    ['noodle shop', ['Phở Lân']],
    ['w alder ave', ['Café Olé']],
    ['k st', ['Dr. Amin']],
    ['oak street', ['Fern & Finch']],
    ['w 34 st', ['Phở Lân']],
    ['34th', ['Phở Lân']],
    ['350 fifth ave', ['Crumb']],
    ['bakery elm', ['Oak Bakery']],
    ['crumb zebra', []],
    ['k', []],
    [' & ', []],
  ];
  for (const [text, names] of cases) {
    test(`"${text}"`, () => assert.deepEqual(find(text), names));
  }
});

test('an apostrophe of any kind, or none, finds the same name first', () => {
  for (const text of ['marlos', "marlo's", 'MARLO’S', 'marlo`s']) {
    assert.equal(find(text)[0], "Marlo's Deli");
  }
});

test('a loose likeness to part of a category term is no match', () => {
  assert.ok(!find('marlos').includes('Circle K'));
  assert.ok(find('mini marte').includes('Circle K'));
});

test('a street type alone does not tie a name to a street', () => {
  const index = indexOf(placesOf([['Oak Bakery', 'bakery', '8 Elm Street']]));
  assert.deepEqual(index.search('oak street', where), []);
});

test('a plural finds what its singular finds', () => {
  assert.deepEqual(find('bakeries'), find('bakery'));
  assert.deepEqual(find('bakeries').slice(0, 2), ['Oak Bakery', 'Crumb']);
});

test('exact words rank above prefixes, and prefixes above near misses', () => {
  assert.deepEqual(find('vet'), [
    'Paws Clinic',
    'Elm Vet',
    'Veterans Barber',
    'Velvet Lounge',
  ]);
});

test('a kind of business lists that kind first, nearest first', () => {
  const cafes = ['Morning Owl', 'Café Olé', 'Hard Luck Cafe'];
  assert.deepEqual(find('cafe').slice(0, 3), cafes);
  assert.deepEqual(find('cafe '), find('cafe'));
  assert.deepEqual(find('bar').slice(0, 3), [
    'Velvet Lounge',
    'The Anchor',
    'Squeeze',
  ]);
});

test('a kind of business is told from a name or a street', () => {
  const isKind = text => isKindOfBusiness(town.search(text, where));
  assert.deepEqual(['vet', 'grocery store'].map(isKind), [true, true]);
  assert.deepEqual(['elm', 'crumb', 'zz'].map(isKind), [false, false, false]);
});

test('a speciality lists places named for it above the rest of its kind', () => {
  const index = indexOf(
    placesOf([
      ['Iron Works', 'gym'],
      ['Lotus Yoga', 'gym'],
    ]),
  );
  assert.deepEqual(namesIn(index.search('yoga', where)), [
    'Lotus Yoga',
    'Iron Works',
  ]);
});

test('a bought vet is set apart with the toggle off, and in line with it on', () => {
  const rows = town.search('elm vet', where);
  assert.deepEqual(namesIn(splitByOwnership(rows, false).flagged), ['Elm Vet']);
  assert.deepEqual(splitByOwnership(rows, true), { main: rows, flagged: [] });
});

test('a newer record replaces an older, and outlives its removal', () => {
  const [older] = placesOf([['Fern Books']]);
  const newer = { ...older, name: 'Quill Books' };
  const index = indexOf([older, newer]);
  index.remove(older);
  assert.deepEqual(namesIn(index.search('books', where)), ['Quill Books']);
  index.remove(newer);
  assert.deepEqual(index.search('books', where), []);
});

test('equal matches are the nearest 50 in scope, in order', () => {
  const offset = fc.integer({ min: -6e5, max: 6e5 }).map(micro => micro / 1e6);
  const offsets = fc.array(fc.tuple(offset, offset), {
    maxLength: 600,
    size: 'max',
  });
  fc.assert(
    fc.property(offsets, pairs => {
      const places = placesOf(
        pairs.map(([north, east]) => [
          'Cup',
          'cafe',
          null,
          { lat: origin.lat + north, lon: origin.lon + east },
        ]),
      );
      const inScope = places.filter(place => boxContains(where.scope, place));
      const milesIn = rows => rows.map(row => row.miles.toFixed(6));
      assert.deepEqual(
        milesIn(indexOf(places).search('cafe', where)),
        milesIn(rankByDistance(inScope, origin, 50)),
      );
    }),
    SEEDED,
  );
});

test('the index finds what comparing every word would find', () => {
  const word = fc.stringMatching(/^[abkoz]{2,6}$/);
  const name = fc.array(word, { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(fc.array(name, { maxLength: 40 }), name, (names, typed) => {
      const text = typed.join(' ');
      const expected = names.filter(words =>
        parseQuery(text).every(queryWord =>
          words.some(each => matchCost(queryWord, each) < Infinity),
        ),
      );
      const index = indexOf(placesOf(names.map(w => [w.join(' '), 'unknown'])));
      assert.deepEqual(
        namesIn(index.search(text, where)).sort(),
        expected.map(words => words.join(' ')).sort(),
      );
    }),
    SEEDED,
  );
});

test('any name that is long enough finds its place', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 12 }), name => {
      const found = indexOf(placesOf([[name]])).search(name, where);
      assert.equal(found.length, parseQuery(name).length > 0 ? 1 : 0);
    }),
    SEEDED,
  );
});

test('house numbers are told from numbered streets', () => {
  const houseOf = address => splitHouseNumber(address).house;
  assert.deepEqual(
    ['350 5th Ave', '37-12 Main St', '12A Elm', '5th Ave', '34 St'].map(
      houseOf,
    ),
    ['350', '37-12', '12A', null, null],
  );
});

describe('the search area', () => {
  test('is the viewport, expanded to 25 miles', () => {
    const scopeOf = box => searchScope({ centre: origin, box });
    assert.deepEqual(scopeOf([-100.01, 39.99, -99.99, 40.01]), where.scope);
    assert.deepEqual(scopeOf([-105, 35, -95, 45]), [-105, 35, -95, 45]);
  });

  test('reaches across 180°', () => {
    const centre = { lat: 51.9, lon: 179.95 };
    const scope = searchScope({ centre, box: [179.9, 51.8, -179.98, 52] });
    const index = indexOf(
      placesOf([
        ['Island Cup', 'cafe', null, { lat: 51.9, lon: -179.9 }],
        ['Far Cup', 'cafe', null, { lat: 51.9, lon: -170 }],
      ]),
    );
    assert.deepEqual(namesIn(index.search('cup', { origin: centre, scope })), [
      'Island Cup',
    ]);
  });

  test('starts at the map and covers 25 miles from any point of its cell', () => {
    const degrees = (min, max) =>
      fc.integer({ min: min * 1e4, max: max * 1e4 }).map(value => value / 1e4);
    const point = fc.record({ lat: degrees(18, 71), lon: degrees(-180, 179) });
    fc.assert(
      fc.property(point, centre => {
        const cells = areaCells(cellAt(centre));
        assert.ok(boxContains(cellBox(cells[0]), centre));
        const ids = cells.map(cellId);
        const [west, south, east, north] = boxAround(centre, 25);
        for (const corner of [
          { lon: west, lat: south },
          { lon: east, lat: north },
        ]) {
          assert.ok(ids.includes(cellId(cellAt(corner, cells[0].level))));
        }
      }),
      SEEDED,
    );
  });

  test('splits a cell into its quarters, the map’s first', () => {
    const mapCell = cellAt({ lat: 40.75, lon: -73.99 });
    const cell = cellAt({ lat: 40.75, lon: -73.99 }, 3);
    assert.deepEqual(quartersOf(cell, mapCell).map(cellId), [
      '-74.08,40.64,-73.92,40.80',
      '-74.24,40.64,-74.08,40.80',
      '-74.08,40.80,-73.92,40.96',
      '-74.24,40.80,-74.08,40.96',
    ]);
  });
});
